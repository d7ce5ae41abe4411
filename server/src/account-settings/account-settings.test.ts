import { PgBoss } from 'pg-boss';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { accountSettingsApi } from '@shopbell/shared/api/account-settings';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { shopsApi } from '@shopbell/shared/api/shops';
import { staffApi } from '@shopbell/shared/api/staff';
import { TEST_PASSWORD } from '../../../dev/stand-in/test-logins';
import { addTestUser } from '../../../dev/stand-in/test-users';
import { addStaff } from '../../../test/helpers/staff';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { addFurnishedShop } from '../../../test/server/routes';
import { Settings } from '../common/config/settings';
import { prepareReviewJob } from '../drafts/drafts.jobs';
import { GoogleOAuth } from '../integrations/google/google-oauth';
import { LinkEntity } from '../link/entities/link.entity';

const { api, standIn } = await ownStandIn();
const { app, database } = standIn;
const { contactSupport, deleteAccount, devices, logOutOthers } = accountSettingsApi;

const statusOfMe = async caller => (await caller.attempt(accountsApi.me)).status;

/** The tables, the job queue's included, in which any column of any row holds one of the texts. */
async function tablesHolding(...texts) {
  const tables = await database.rows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} whole WHERE whole::text ~ $1`,
  );
  const found = await database.rows(`${searches.join(' UNION ')} ORDER BY name`, [texts.join('|')]);
  return found.map(({ name }) => name);
}

test('a person sees their devices and logs the others out', async () => {
  const [{ email, token }, stranger] = [await addTestUser(standIn), await addTestUser(standIn)];
  const logIn = deviceName =>
    api.call(accountsApi.logIn, { email, password: TEST_PASSWORD, deviceName });
  const tablet = await logIn('iPad');
  const phone = api.as((await logIn('Pixel 9')).accessToken);
  const listed = async () =>
    Object.fromEntries(
      (await phone.call(devices)).items.map(({ name, current }) => [name, current]),
    );
  expect(await listed()).toEqual({ 'Pixel 9': true, iPad: false, 'Test token': false });

  await phone.call(logOutOthers);
  expect(await listed()).toEqual({ 'Pixel 9': true });
  for (const dead of [token, tablet.accessToken]) expect(await statusOfMe(api.as(dead))).toBe(401);
  expect((await api.attempt(accountsApi.refresh, tablet)).status).toBe(401);
  expect(await statusOfMe(api.as(stranger.token))).toBe(200);
});

describe('a message to support', () => {
  const message = '<b>請求</b>について\nBcc: nobody@example.com';

  test('arrives as written, with its sender, or its failure is told', async () => {
    const { email, token } = await addTestUser(standIn);
    await api.addFault({ target: 'smtp', times: 1 });
    expect((await api.as(token).attempt(contactSupport, { message })).body.code).toBe(
      'mail_failed',
    );
    await api.as(token).call(contactSupport, { message });
    expect(await api.mailTo('support@shopbell.test')).toMatchObject([
      { subject: `Shopbell support: ${email}`, text: expect.stringContaining(message) },
    ]);
  });

  test('is refused clearly where no address is set', async () => {
    const settings = app.get(Settings);
    const { SUPPORT_EMAIL } = settings;
    onTestFinished(() => void Object.assign(settings, { SUPPORT_EMAIL }));
    settings.SUPPORT_EMAIL = undefined;
    const { token } = await addTestUser(standIn);
    expect((await api.as(token).attempt(contactSupport, { message })).body.code).toBe(
      'support_not_configured',
    );
  });
});

describe('deleting an account', () => {
  test('needs its address, and an owner’s second confirmation', async () => {
    const { owner, email, shopId } = await api.addShop({ name: 'Honten' });
    expect(
      await owner.attempt(deleteAccount, { email: 'other@example.com', confirmed: true }),
    ).toMatchObject({
      status: 422,
      body: { code: 'not_your_address' },
    });
    expect(await owner.attempt(deleteAccount, { email })).toMatchObject({
      status: 422,
      body: { code: 'shops_would_go', details: ['Honten'] },
    });
    expect((await owner.call(shopsApi.read, { shopId })).linkState).toBe('linked');
  });

  test('leaves no trace of an owner in any table, and nobody else loses anything', async () => {
    const { shop, ids } = await addFurnishedShop({ api, standIn });
    const { shop: neighbour } = await addFurnishedShop({ api, standIn });
    const { owner, email, userId, shopId } = shop;
    const staff = await addStaff(api, shop, ['reviews']);
    await owner.call(repliesApi.send, { ...ids, text: 'See you again soon.' });
    const grants = [{ shopId: neighbour.shopId, permissions: ['posts'] }];
    await neighbour.owner.call(staffApi.add, { shopId: neighbour.shopId, email, grants });
    await api.call(accountsApi.requestReset, { email });
    await api.settle();
    const tablesOfNeighbour = await tablesHolding(neighbour.shopId);
    await app
      .get(PgBoss)
      .send(prepareReviewJob.name, { reviewId: ids.reviewId }, { startAfter: 3600 });
    const traces = [email, userId, shopId, ids.reviewId, ids.keywordId, 'See you again soon'];
    expect((await tablesHolding(...traces)).length).toBeGreaterThan(10);

    const revoke = vi.spyOn(app.get(GoogleOAuth), 'revoke');
    await owner.call(deleteAccount, { email: ` ${email.toUpperCase()} `, confirmed: true });
    expect(await tablesHolding(...traces)).toEqual([]);
    expect(await tablesHolding(neighbour.shopId)).toEqual(tablesOfNeighbour);
    expect(revoke).toHaveResolvedTimes(1);
    expect(await statusOfMe(owner)).toBe(401);
    expect((await staff.client.call(shopsApi.list)).items).toEqual([]);
  });

  test('leaves no trace of staff, whose published replies stay', async () => {
    const { shop, ids } = await addFurnishedShop({ api, standIn });
    const { client, email, userId } = await addStaff(api, shop, ['reviews']);
    await client.call(repliesApi.send, { ...ids, text: 'Thank you.' });
    await client.call(deleteAccount, { email });
    await api.settle();
    expect(await tablesHolding(email, userId)).toEqual([]);
    expect((await api.readGoogle(shop.shopId)).replyWrites).toEqual([
      { externalId: 'a', comment: 'Thank you.' },
    ]);
    expect(
      JSON.stringify((await shop.owner.send('GET', `/reviews/${ids.reviewId}`)).body),
    ).toContain('Thank you.');
  });

  test('leaves Google’s grant alone while another shop uses it', async () => {
    const [leaving, staying] = [await api.addShop(), await api.addShop()];
    for (const { shopId } of [leaving, staying])
      await database.repository(LinkEntity).update({ shopId }, { googleUserId: 'shared' });
    const revoke = vi.spyOn(app.get(GoogleOAuth), 'revoke').mockClear();
    await leaving.owner.call(deleteAccount, { email: leaving.email, confirmed: true });
    expect(revoke).not.toHaveBeenCalled();
  });

  test('goes through while Google is down, and frees the address', async () => {
    const { owner, email } = await api.addShop();
    await api.addFault({ target: 'google', status: 503 });
    await owner.call(deleteAccount, { email, confirmed: true });
    await api.call(accountsApi.signUp, { email, password: 'a fresh start' });
    expect(await api.lastCodeFor(email)).toMatch(/^\d{6}$/);
  });
});
