import { InvitesService } from '../../../server/src/invites/invites.service';
import { testLogins } from '../../stand-in/test-logins';
import { addTestStaff } from '../../stand-in/test-users';
import type { SeedStep } from '../seed';

export const step: SeedStep = async (standIn, { kyoto: { shopId } }) => {
  await addTestStaff(
    standIn,
    { shopId, permissions: ['reviews', 'shopInfo.menu'] },
    { email: testLogins.staff.email },
  );

  const invites = standIn.app.get(InvitesService);
  const invite = await invites.offer('haruka@shopbell.test', {
    kind: 'staff',
    shopId,
    permissions: ['posts'],
  });
  await invites.send([invite], { language: 'ja' });
};
