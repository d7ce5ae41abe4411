import { execFile, execSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { invitesApi } from '@shopbell/shared/api/invites';
import { linkApi } from '@shopbell/shared/api/link';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { FakeSmtp } from '../../dev/fakes/fake-smtp';
import { Faults } from '../../dev/fakes/faults';
import { FakeGoogle } from '../../dev/fakes/google/fake-google';
import { ApiClient } from '../../dev/stand-in/client';
import { spawnServer } from '../../dev/stand-in/spawn-server';
import { TEST_PASSWORD, TEST_TOKEN, testLogins } from '../../dev/stand-in/test-logins';
import { Clock } from '../../server/src/common/clock';

const COMMAND = process.env.SHOPBELL_COMMAND ?? 'server/dist/cli.js';
const SERVE = [COMMAND, 'serve'];
const DATA_DIR = mkdtempSync(join(tmpdir(), 'shopbell-'));
const google = new FakeGoogle(new Faults(), new Clock());
const smtp = new FakeSmtp(new Faults());
const services = { ...(await google.start()), ...(await smtp.start()) };

beforeAll(() => void execSync('npm run build -w server'));
afterAll(async () => {
  await Promise.all([google.stop(), smtp.stop()]);
  rmSync(DATA_DIR, { recursive: true });
});

async function serve(settings = {}) {
  const server = await spawnServer(SERVE, /listening on ([^"]+)/, {
    DATA_DIR,
    PORT: '0',
    ...settings,
  });
  onTestFinished(() => server.stop());
  return { ...server, api: new ApiClient(server.url) };
}

const refusalWith = settings =>
  spawnSync(process.execPath, SERVE, {
    env: { DATA_DIR, PORT: '0', ...settings },
    encoding: 'utf8',
    timeout: 30_000,
  }).stderr;

async function linkNewShop(owner, reviews) {
  const { id: shopId } = await owner.call(shopsApi.create, { name: 'Suzuya', industry: 'cafe' });
  const location = google.directory.addLocation({
    id: '1',
    title: 'Suzuya',
    industry: 'cafe',
    language: 'ja',
    timeZone: 'Asia/Tokyo',
  });
  google.writeState(location, { reviews }, { creating: true });

  const asked = new URL((await owner.call(linkApi.start, { shopId })).url);
  const answered = google.grants.answerConsent(
    Object.fromEntries(asked.searchParams),
    location.owner,
  );
  const { headers } = await fetch(owner.url + answered.pathname + answered.search, {
    redirect: 'manual',
  });
  const ticket = new URL(headers.get('location')).searchParams.get('ticket');
  await owner.call(linkApi.complete, { shopId, ticket, locationId: location.id });
  return shopId;
}

test('keeps accounts, sessions and reviews through a kill, and logs none of their secrets', async () => {
  const login = { email: 'aki@example.com', password: 'correct horse' };
  const first = await serve(services);
  await first.api.call(accountsApi.signUp, login);
  const [code] = smtp.inbox[0].text.match(/\d{6}/);
  const { accessToken } = await first.api.call(accountsApi.confirm, { ...login, code });
  const shopId = await linkNewShop(first.api.as(accessToken), [
    { externalId: 'a', stars: 4, comment: 'Un café vraiment délicieux.' },
  ]);
  const reviewsAt = async ({ api }) =>
    (await api.as(accessToken).call(reviewsApi.list, { shopId, filter: 'all' })).items;
  await expect.poll(() => reviewsAt(first), { timeout: 30_000 }).toHaveLength(1);
  await expect.poll(first.output, { timeout: 30_000 }).toContain(reviewsApi.list.path);
  await first.stop('SIGKILL');

  const second = await serve(services);
  const [review] = await reviewsAt(second);
  expect(review.text).toBe('Un café vraiment délicieux.');
  expect((await second.api.attempt(accountsApi.logIn, login)).status).toBe(200);
  expect(
    await second.api.as(accessToken).attempt(draftsApi.write, { reviewId: review.id }),
  ).toMatchObject({
    status: 503,
    body: { code: 'ai_not_configured' },
  });
  for (const secret of [accessToken, login.password, 'délicieux', 'code='])
    expect(first.output()).not.toContain(secret);
}, 120_000);

test('has no test login, token or control route, and names the services that it lacks', async () => {
  const { api, output } = await serve();
  expect(
    (
      await api.attempt(accountsApi.logIn, {
        email: testLogins.kyoto.email,
        password: TEST_PASSWORD,
      })
    ).status,
  ).toBe(401);
  expect((await api.as(TEST_TOKEN).attempt(accountsApi.me)).status).toBe(401);
  expect((await api.send('POST', '/__dev/shops', {})).status).toBe(404);
  expect(output()).toMatch(/SMTP_URL.*GOOGLE_CLIENT_ID.*AI_BASE_URL/s);
  expect(refusalWith({})).toContain('Another Shopbell process');
});

test('invites an agency’s first user by command, and no second one', async () => {
  const inviteAgency = email =>
    promisify(execFile)(process.execPath, [COMMAND, 'invite-agency', 'Plaza', email], {
      env: { DATA_DIR, ...services },
    });
  const email = 'ana@example.com';
  await expect(inviteAgency('ana')).rejects.toThrow('email: ');
  expect((await inviteAgency(' Ana@Example.com')).stdout).toContain(`Invited ${email}`);

  const [code] = smtp.inbox.at(-1).text.match(/\d{6}/);
  const server = await serve();
  const { user } = await server.api.call(invitesApi.join, {
    email,
    code,
    password: 'correct horse',
  });
  expect(user.role).toBe('agency');
  await server.stop();
  await expect(inviteAgency('other@example.com')).rejects.toThrow('already has users');
}, 120_000);

test('refuses unsafe settings', () => {
  expect(refusalWith({ HOST: '0.0.0.0' })).toContain('loopback only');
  expect(refusalWith({ DATABASE_URL: 'postgres://127.0.0.1/shopbell' })).toMatch(
    /TOKEN_SECRET.*ENCRYPTION_SECRET/s,
  );
});
