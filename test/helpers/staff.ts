import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';

/** Invites a new person to the shop's staff, and accepts for them with the test password. */
export async function addStaff(api, { owner, shopId }, permissions) {
  const email = `staff-${randomUUID().slice(0, 8)}@example.com`;
  await owner.send('POST', `/shops/${shopId}/staff`, { email, grants: [{ shopId, permissions }] });
  const code = await api.lastCodeFor(email);
  const { body } = await api.send('POST', '/auth/invite', { email, code, password: TEST_PASSWORD });
  return { email, userId: body.user.id, client: api.as(body.accessToken) };
}
