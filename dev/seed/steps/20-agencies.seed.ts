import type { NewShopInput } from '@shopbell/shared/api/shops';
import { AgencyTree } from '../../../server/src/agencies/agency-tree';
import { InvitesService } from '../../../server/src/invites/invites.service';
import { ShopEntity } from '../../../server/src/shops/entities/shop.entity';
import { ShopsService } from '../../../server/src/shops/shops.service';
import { testLogins } from '../../stand-in/test-logins';
import { addTestUser } from '../../stand-in/test-users';
import type { SeedStep } from '../seed';

const inSpain = { language: 'es', timeZone: 'Europe/Madrid', currency: 'EUR' } as const;

export const step: SeedStep = async (standIn, { madrid }) => {
  const { app, database } = standIn;
  const invites = app.get(InvitesService);
  const agency = await app.get(AgencyTree).add('Plaza Local', null);
  const subAgency = await app.get(AgencyTree).add('Plaza Local Valencia', agency.id);
  await addTestUser(standIn, {
    email: testLogins.agency.email,
    role: 'agency',
    agencyId: agency.id,
  });
  await addTestUser(standIn, {
    email: testLogins.subagency.email,
    role: 'subagency',
    agencyId: subAgency.id,
  });
  await database.repository(ShopEntity).update(madrid.shopId, { agencyId: agency.id });

  async function addClient(agencyId: string, email: string, shop: NewShopInput) {
    const { id: shopId } = await app
      .get(ShopsService)
      .create(null, { ...inSpain, ...shop }, agencyId);
    return invites.offer(email, { kind: 'owner', shopId });
  }
  await addClient(agency.id, 'lucia@shopbell.test', { name: 'Peluquería Lucía', industry: 'hair' });
  const invite = await addClient(subAgency.id, 'vicent@shopbell.test', {
    name: 'Arrocería La Barraca',
    industry: 'restaurant',
  });
  await invites.send([invite], { language: 'es' });
};
