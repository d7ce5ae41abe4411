import { afterAll, expect, onTestFinished, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { ApiClient } from '../../dev/stand-in/client';
import { Settings } from '../../server/src/common/config/settings';
import { createServer } from '../../server/src/create-server';
import { InvitesService } from '../../server/src/invites/invites.service';
import { ownStandIn } from '../helpers/stand-in';

const { api, standIn } = await ownStandIn({ AI_REQUESTS_PER_MINUTE: '3' });
const { app, clock, database } = standIn;
const { shopId, token } = await api.addShop();

// The embedded database serves one process only.
const servers = database.embedded ? [app] : [app, await createServer(app.get(Settings), clock)];
await servers[1]?.listen(0, '127.0.0.1');
afterAll(() => servers[1]?.close());

/** Does something that many times at once, on each server in turn. */
const spread = (times, act) =>
  Promise.all(Array.from({ length: times }, (_, turn) => act(servers[turn % servers.length])));

const longAddress = `${'a'.repeat(64)}@${`${'b'.repeat(60)}.`.repeat(3)}test`;

test.each([
  ['passwords tried', 20, accountsApi.logIn, { email: longAddress, password: 'guess' }],
  ['reset codes', 6, accountsApi.requestReset, { email: 'aki@example.com' }],
  ['calls to the AI', 3, keywordsApi.suggest, { shopId }],
])('%s are limited to %i, over all servers', async (_, limit, endpoint, input) => {
  const answers = await spread(limit + 2, async server =>
    new ApiClient(await server.getUrl(), token).attempt(endpoint, input),
  );
  expect(answers.map(({ status }) => status).filter(status => status > 401)).toEqual([429, 429]);
});

test('invitations to one address are limited to 6, over all servers, without storing it', async () => {
  const email = 'ana@example.com';
  const invite = await app.get(InvitesService).offer(email, { kind: 'owner', shopId });
  await spread(8, server => server.get(InvitesService).trySend([invite], { language: 'en' }));
  expect(await api.mailTo(email)).toHaveLength(6);
  expect(JSON.stringify(await database.rows('SELECT * FROM rate_limits'))).not.toContain(email);
});

test('a limit that cannot be counted lets nobody through, and blames nobody', async () => {
  await database.execute('ALTER TABLE rate_limits RENAME TO away');
  onTestFinished(() => database.execute('ALTER TABLE away RENAME TO rate_limits'));
  const login = { email: 'aki@example.com', password: 'guess' };
  expect((await api.attempt(accountsApi.logIn, login)).status).toBe(500);
});
