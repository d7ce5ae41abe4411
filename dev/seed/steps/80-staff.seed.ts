import { StaffGrantEntity } from '../../../server/src/access/entities/staff-grant.entity';
import { InvitesService } from '../../../server/src/invites/invites.service';
import { testLogins } from '../../stand-in/test-logins';
import { addTestUser } from '../../stand-in/test-users';
import type { SeedStep } from '../seed';

export const step: SeedStep = async (standIn, { kyoto: { shopId } }) => {
  const { userId } = await addTestUser(standIn, { email: testLogins.staff.email, role: 'staff' });
  await standIn.database
    .repository(StaffGrantEntity)
    .save({ userId, shopId, permissions: ['reviews', 'shopInfo.menu'] });

  const invites = standIn.app.get(InvitesService);
  const invite = await invites.offer('haruka@shopbell.test', {
    kind: 'staff',
    shopId,
    permissions: ['posts'],
  });
  await invites.send([invite], { language: 'ja' });
};
