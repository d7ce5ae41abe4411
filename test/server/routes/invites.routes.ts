import { InvitesService } from '../../../server/src/invites/invites.service';

export const audiences = {
  anyone: ['POST /auth/invite'],
  accountHolders: [
    'GET /me/invites',
    'POST /me/invites/:inviteId/accept',
    'DELETE /me/invites/:inviteId',
  ],
};

export async function addSubjects({ standIn, shopId }) {
  const place = { kind: 'staff', shopId, permissions: ['reviews'] };
  return { inviteId: (await standIn.app.get(InvitesService).offer('aki@example.com', place)).id };
}
