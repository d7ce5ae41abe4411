import { expect, test } from 'vitest';
import { invitesApi } from '@shopbell/shared/api/invites';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { staffApi } from '@shopbell/shared/api/staff';
import { DAY } from '@shopbell/shared/durations';
import { newAddress } from '../../../test/helpers/agencies';
import { addStaff } from '../../../test/helpers/staff';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { ShopsService } from '../shops/shops.service';

const { api, standIn } = await ownStandIn();
const { app, clock, database } = standIn;

const grant = (shopId, ...permissions) => ({ shopId, permissions });
const staffOf = async (caller, shopId) => (await caller.call(staffApi.list, { shopId })).items;
const rightsOf = async client =>
  Object.fromEntries(
    (await client.call(shopsApi.list)).items.map(({ name, permissions }) => [name, permissions]),
  );

/** An owner's two shops. Only the first is under the agency. */
async function addChain() {
  const shop = await api.addShop({ name: 'Honten', agency: true });
  const branch = await shop.owner.call(shopsApi.create, { name: 'Ekimae', industry: 'cafe' });
  return { ...shop, branchId: branch.id, agency: api.as(shop.agencyToken) };
}

test('one mail invites to several shops, each with its own permissions', async () => {
  const { owner, shopId, branchId } = await addChain();
  const email = newAddress();
  const grants = [grant(branchId, 'posts'), grant(shopId, 'reviews', 'analytics')];
  expect(await owner.attempt(staffApi.add, { shopId, email, grants })).toEqual({
    status: 201,
    body: { inviteSent: true },
  });
  expect(await api.mailTo(email)).toHaveLength(1);
  expect((await staffOf(owner, shopId))[0].places).toEqual([
    { ...grants[1], shopName: 'Honten', invite: 'sent' },
    { ...grants[0], shopName: 'Ekimae', invite: 'sent' },
  ]);

  const code = await api.lastCodeFor(email);
  const { accessToken } = await api.call(invitesApi.join, {
    email,
    code,
    password: 'correct horse',
  });
  expect(await rightsOf(api.as(accessToken))).toEqual({
    Honten: ['reviews', 'analytics'],
    Ekimae: ['posts'],
  });
  expect(await staffOf(owner, shopId)).toMatchObject([
    { email, places: [{ invite: null }, { invite: null }] },
  ]);
});

test('the inviter cannot tell whether an address has an account', async () => {
  const [{ owner, shopId }, known] = [await api.addShop(), await api.addShop()];
  const add = email =>
    owner.attempt(staffApi.add, { shopId, email, grants: [grant(shopId, 'posts')] });
  expect(await add(known.email)).toEqual(await add(newAddress()));
  const [one, other] = await staffOf(owner, shopId);
  expect(one.places).toEqual(other.places);
  expect([one.id, other.id]).not.toContain(known.userId);
});

test('a failed mail keeps the invitation, which can be sent again', async () => {
  const { owner, shopId } = await api.addShop();
  const member = { shopId, email: newAddress(), grants: [grant(shopId, 'posts')] };
  const state = async () => (await staffOf(owner, shopId))[0].places[0].invite;
  await api.addFault({ target: 'smtp', times: 2 });
  expect(await owner.call(staffApi.add, member)).toEqual({ inviteSent: false });
  expect((await owner.attempt(staffApi.resendInvite, member)).body.code).toBe('mail_failed');
  expect(await state()).toBe('unsent');
  await owner.call(staffApi.resendInvite, member);
  expect(await state()).toBe('sent');
  clock.hold(clock.after(7 * DAY));
  expect(await state()).toBe('expired');
});

test('a withdrawn invitation’s code is dead', async () => {
  const { owner, shopId } = await api.addShop();
  const member = { shopId, email: newAddress(), grants: [grant(shopId, 'posts')] };
  await owner.call(staffApi.add, member);
  await owner.call(staffApi.remove, member);
  const code = await api.lastCodeFor(member.email);
  expect(
    (await api.attempt(invitesApi.join, { ...member, code, password: 'correct horse' })).status,
  ).toBe(422);
});

test('a change holds on the next call, but a further shop waits to be accepted', async () => {
  const chain = await addChain();
  const { owner, shopId, branchId } = chain;
  const { email, client } = await addStaff(api, chain, ['reviews']);
  const reviewsStatus = async () => (await client.attempt(reviewsApi.list, { shopId })).status;
  expect(await reviewsStatus()).toBe(200);

  const change = (...grants) => owner.call(staffApi.change, { shopId, email, grants });
  expect(await change(grant(shopId, 'posts'))).toEqual({ inviteSent: null });
  expect(await reviewsStatus()).toBe(403);

  expect(await change(grant(branchId, 'analytics'))).toEqual({ inviteSent: true });
  expect(await rightsOf(client)).toEqual({});
  const [{ id: inviteId }] = (await client.call(invitesApi.pending)).items;
  await client.call(invitesApi.accept, { inviteId });
  expect(await rightsOf(client)).toEqual({ Ekimae: ['analytics'] });

  await owner.call(staffApi.add, { shopId, email, grants: [grant(shopId, 'posts')] });
  await owner.call(staffApi.remove, { shopId, email });
  expect(await rightsOf(client)).toEqual({ Ekimae: ['analytics'] });
  await owner.call(staffApi.remove, { shopId: branchId, email });
  expect((await client.attempt(shopsApi.read, { shopId: branchId })).status).toBe(403);
});

test('an agency and a proxy see, grant and remove only the shops that they administer', async () => {
  const chain = await addChain();
  const { owner, agency, shopId, branchId } = chain;
  const { agencyId } = await owner.call(shopsApi.read, { shopId });
  const sub = await database
    .repository(AgencyEntity)
    .save({ name: 'Sub', parentId: agencyId, ancestorIds: [agencyId], createdAt: clock.now() });
  await app.get(ShopsService).create(null, { name: 'Below', industry: 'cafe' }, sub.id);
  const proxy = api.as((await agency.send('POST', '/proxy/start', { shopId })).body.accessToken);
  const { email, client } = await addStaff(api, { owner, shopId: branchId }, ['reviews']);

  for (const [caller, names] of [
    [agency, ['Below', 'Honten']],
    [proxy, ['Honten']],
  ]) {
    const { shops } = await caller.call(staffApi.shopChoices, { shopId });
    expect(shops.map(({ name }) => name)).toEqual(names);
    for (const save of [staffApi.add, staffApi.change]) {
      const beyond = await caller.attempt(save, {
        shopId,
        email,
        grants: [grant(branchId, 'posts')],
      });
      expect(beyond.status).toBe(403);
    }
    await caller.call(staffApi.change, { shopId, email, grants: [grant(shopId, 'posts')] });
    expect((await staffOf(caller, shopId))[0].places).toMatchObject([{ shopName: 'Honten' }]);
    expect(await rightsOf(client)).toEqual({ Ekimae: ['reviews'] });
  }
});

test('names the cause when an addition makes no sense', async () => {
  const shop = await api.addShop();
  const { owner, shopId } = shop;
  const posts = grant(shopId, 'posts');
  const add = async (email, ...grants) =>
    (await owner.attempt(staffApi.add, { shopId, email, grants })).body;
  const { email } = await addStaff(api, shop, ['reviews']);
  expect((await add(email.toUpperCase(), posts)).code).toBe('already_staff');
  expect((await add(shop.email, posts)).code).toBe('already_owner');
  for (const grants of [[], [null], [grant(shopId)], [grant(shopId, 'manage')], [posts, posts]])
    expect((await add(newAddress(), ...grants)).code).toBe('invalid_input');
  expect(await staffOf(owner, shopId)).toMatchObject([{ places: [{ permissions: ['reviews'] }] }]);
});

test('staff cannot make a shop of their own', async () => {
  const { client } = await addStaff(api, await api.addShop(), ['reviews']);
  expect((await client.attempt(shopsApi.create, { name: 'Mine', industry: 'cafe' })).status).toBe(
    403,
  );
});

test('the list pages by address', async () => {
  const { owner, shopId } = await api.addShop();
  for (const name of ['chie', 'aki', 'ben'])
    await owner.call(staffApi.add, {
      shopId,
      email: `${name}@example.com`,
      grants: [grant(shopId, 'posts')],
    });
  const first = await owner.call(staffApi.list, { shopId, limit: 2 });
  expect(first.items.map(({ email }) => email)).toEqual(['aki@example.com', 'ben@example.com']);
  expect(await owner.call(staffApi.list, { shopId, cursor: first.nextCursor })).toMatchObject({
    items: [{ email: 'chie@example.com' }],
    nextCursor: null,
  });
});
