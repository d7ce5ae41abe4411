import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { invitesApi } from '@shopbell/shared/api/invites';
import { shopsApi } from '@shopbell/shared/api/shops';
import { DAY } from '@shopbell/shared/durations';
import { addTestUser } from '../../../dev/stand-in/test-users';
import { TEST_PASSWORD } from '../../../dev/stand-in/test-logins';
import { newAddress } from '../../../test/helpers/agencies';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { ShopsService } from '../shops/shops.service';
import { InviteEntity } from './entities/invite.entity';
import { InvitesService } from './invites.service';

const { api, standIn } = await ownStandIn();
const { app, clock, database } = standIn;
const invites = app.get(InvitesService);
const inviter = { language: 'en' };
const shop = await api.addShop({ name: 'Suzuya' });
const asStaff = { kind: 'staff', shopId: shop.shopId, permissions: ['reviews'] };

const shopsOf = async token => (await api.as(token).call(shopsApi.list)).items;
const joinStatus = async input => (await api.attempt(invitesApi.join, input)).status;

async function invite(place, email = newAddress()) {
  const { id } = await invites.offer(email, place);
  await invites.send([{ id }], inviter);
  return { inviteId: id, email, code: await api.lastCodeFor(email), password: 'correct horse' };
}

async function asOwner() {
  const { id } = await app.get(ShopsService).create(null, { name: 'Hana', industry: 'cafe' });
  return { kind: 'owner', shopId: id };
}

async function asAgencyUser(parentId = null) {
  const agencies = database.repository(AgencyEntity);
  const { id } = await agencies.save({ name: 'Kita', parentId, createdAt: clock.now() });
  return { kind: 'agency', agencyId: id };
}

describe('a new person', () => {
  test('becomes staff, from input as people type it', async () => {
    const { email, code, password } = await invite(asStaff);
    const typed = { email: ` ${email.toUpperCase()}`, code: code.replace(/^.../, '$& ') };
    const { user, accessToken } = await api.call(invitesApi.join, {
      ...typed,
      password,
      language: 'es',
    });
    expect(user).toMatchObject({ email, role: 'staff', language: 'es' });
    expect(await shopsOf(accessToken)).toMatchObject([
      { permissions: ['reviews'], canManage: false },
    ]);
    expect((await api.attempt(accountsApi.logIn, { email, password })).status).toBe(200);
  });

  test('becomes the owner of a shop only if theirs is the latest offer of it', async () => {
    const place = await asOwner();
    const [mistyped, meant] = [await invite(place), await invite(place)];
    expect(await joinStatus(mistyped)).toBe(422);
    const { user, accessToken } = await api.call(invitesApi.join, meant);
    expect(user.role).toBe('owner');
    expect(await shopsOf(accessToken)).toMatchObject([{ ownerId: user.id, canManage: true }]);
  });

  test('becomes a user of an agency, or of a sub-agency', async () => {
    const top = await asAgencyUser();
    const below = await asAgencyUser(top.agencyId);
    for (const [place, role] of [
      [top, 'agency'],
      [below, 'subagency'],
    ]) {
      const { user } = await api.call(invitesApi.join, await invite(place));
      expect(user).toMatchObject({ role, agencyId: place.agencyId });
    }
  });

  test('takes the address over from a stranger’s unconfirmed sign-up', async () => {
    const stranger = { email: newAddress(), password: 'a stranger’s choice' };
    await api.call(accountsApi.signUp, stranger);
    const { user } = await api.call(invitesApi.join, await invite(asStaff, stranger.email));
    expect(user.role).toBe('staff');
    expect((await api.attempt(accountsApi.logIn, stranger)).status).toBe(401);
  });

  test('gains nothing by sign-up or reset, short of accepting', async () => {
    const email = newAddress();
    await invite(await asOwner(), email);
    const login = await invite(await asAgencyUser(), email);
    await api.call(accountsApi.requestReset, login);
    await api.settle();
    expect(await api.mailTo(email)).toHaveLength(2);
    expect((await api.attempt(accountsApi.setNewPassword, login)).status).toBe(422);

    await api.call(accountsApi.signUp, login);
    const code = await api.lastCodeFor(email);
    const { user, accessToken } = await api.call(accountsApi.confirm, { ...login, code });
    expect(user).toMatchObject({ role: 'owner', agencyId: null });
    expect(await shopsOf(accessToken)).toEqual([]);
    expect((await api.as(accessToken).call(invitesApi.pending)).items).toHaveLength(2);
  });
});

describe('an existing user', () => {
  test('keeps their password, and joins only by accepting', async () => {
    const { email, token } = await addTestUser(standIn);
    const offered = await invite(asStaff, email);
    expect((await api.attempt(invitesApi.join, offered)).body.code).toBe('account_exists');
    expect(await shopsOf(token)).toEqual([]);
    expect((await api.as(token).call(invitesApi.pending)).items).toEqual([
      { ...asStaff, id: offered.inviteId, name: 'Suzuya' },
    ]);

    await api.as(token).call(invitesApi.accept, offered);
    expect(await shopsOf(token)).toMatchObject([{ id: shop.shopId, canManage: false }]);
    expect((await api.as(token).call(invitesApi.pending)).items).toEqual([]);
    expect((await api.attempt(accountsApi.logIn, { email, password: TEST_PASSWORD })).status).toBe(
      200,
    );
  });

  test('can decline, and cannot answer for anyone else', async () => {
    const { email, token } = await addTestUser(standIn);
    const offered = await invite(asStaff, email);
    for (const answer of [invitesApi.accept, invitesApi.decline])
      expect((await shop.owner.attempt(answer, offered)).status).toBe(403);
    await api.as(token).call(invitesApi.decline, offered);
    expect((await api.as(token).attempt(invitesApi.accept, offered)).body.code).toBe('invite_gone');
  });

  test('never ends up in both a shop and an agency', async () => {
    const agency = await asAgencyUser();
    const agent = await addTestUser(standIn, { role: 'agency', agencyId: agency.agencyId });
    for (const [{ email, token }, place] of [
      [shop, agency],
      [agent, asStaff],
      [agent, await asOwner()],
      [agent, await asAgencyUser()],
    ]) {
      const answer = await api.as(token).attempt(invitesApi.accept, await invite(place, email));
      expect(answer).toMatchObject({ status: 409, body: { code: 'role_conflict' } });
    }
  });
});

describe('the code', () => {
  test('is stored hashed, and works once even when used twice at once', async () => {
    const offered = await invite(asStaff);
    const stored = await database.repository(InviteEntity).findOneBy({ id: offered.inviteId });
    expect(stored.codeHash).not.toContain(offered.code);
    expect((await Promise.all([joinStatus(offered), joinStatus(offered)])).sort()).toEqual([
      201, 422,
    ]);
  });

  test('works only for its address', async () => {
    expect(await joinStatus({ ...(await invite(asStaff)), email: newAddress() })).toBe(422);
  });

  test.each([
    [4, 201],
    [5, 422],
  ])('after %i wrong guesses answers %i', async (guesses, status) => {
    const offered = await invite(asStaff);
    const wrong = { ...offered, code: offered.code === '000000' ? '000001' : '000000' };
    await Promise.all(Array.from({ length: guesses }, () => joinStatus(wrong)));
    expect(await joinStatus(offered)).toBe(status);
  });

  test('expires after 7 days, in the app too, until it is sent again', async () => {
    const known = await addTestUser(standIn);
    const [offered, inApp] = [await invite(asStaff), await invite(asStaff, known.email)];
    clock.hold(clock.after(7 * DAY));
    expect(await joinStatus(offered)).toBe(422);
    expect((await api.as(known.token).attempt(invitesApi.accept, inApp)).status).toBe(403);

    await invites.send([{ id: offered.inviteId }], inviter);
    expect(await joinStatus({ ...offered, code: await api.lastCodeFor(offered.email) })).toBe(201);
  });

  test('survives a resend that fails', async () => {
    const offered = await invite(asStaff);
    await api.addFault({ target: 'smtp' });
    expect(await invites.trySend([{ id: offered.inviteId }], inviter)).toBe(false);
    expect(await joinStatus(offered)).toBe(201);
  });
});

test.each([
  ['one inviter', 50, () => ({ email: newAddress(), userId: shop.userId })],
  ['one address', 6, () => ({ email: 'flooded@example.com', userId: randomUUID() })],
])('%s is good for %i mails an hour', async (_, limit, next) => {
  const sent = await Promise.all(
    Array.from({ length: limit + 1 }, async () => {
      const { email, userId } = next();
      return invites.trySend([await invites.offer(email, await asAgencyUser())], {
        ...inviter,
        userId,
      });
    }),
  );
  expect(sent.filter(Boolean)).toHaveLength(limit);
});
