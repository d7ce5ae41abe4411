import { describe, expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { agenciesApi, agencyUsersApi, clientShopsApi } from '@shopbell/shared/api/agencies';
import { invitesApi } from '@shopbell/shared/api/invites';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { SECOND } from '@shopbell/shared/durations';
import { TEST_PASSWORD } from '../../../dev/stand-in/test-logins';
import { agencyBuilder, newAddress } from '../../../test/helpers/agencies';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { ShopEntity } from '../shops/entities/shop.entity';

const { api, standIn } = await ownStandIn();
const { clock, database } = standIn;
const { addAgency, addClient, addColleague, addSubAgency, join, startProxy } = agencyBuilder(api);

const itemsOf = async (caller, { list }, query = {}) => (await caller.call(list, query)).items;
const statusOf = async (caller, endpoint, args) => (await caller.attempt(endpoint, args)).status;
const tick = () => clock.hold(clock.after(SECOND));

describe('shops', () => {
  test('a row has the owner, the link state and the unanswered count, and can be edited', async () => {
    const { agency, email, shopId } = await addAgency({
      reviews: [
        { externalId: 'a', stars: 5 },
        { externalId: 'b', stars: 2 },
        { externalId: 'c', stars: 4, reply: 'Thanks!' },
      ],
    });
    await agency.call(clientShopsApi.update, { shopId, name: 'Kaede' });
    expect(await itemsOf(agency, clientShopsApi)).toMatchObject([
      { name: 'Kaede', linkState: 'linked', unanswered: 2, owner: { email, invite: null } },
    ]);
  });

  test('search finds names and addresses as they are typed, and takes no patterns', async () => {
    const { agency, email } = await addAgency();
    await addClient(agency, { name: 'CAFÉ 100%', ownerEmail: 'lucia@example.com' });
    const found = async search =>
      (await itemsOf(agency, clientShopsApi, { search })).map(({ name }) => name);
    for (const search of [' café ', '１００％', '%', 'Lucia@'])
      expect(await found(search)).toEqual(['CAFÉ 100%']);
    expect(await found(email)).toEqual(['Suzuya']);
    expect(await found('.*')).toEqual([]);
  });

  test('a failed invite mail keeps the shop, and a resend brings its owner in', async () => {
    const { agency } = await addAgency();
    await api.addFault({ target: 'smtp' });
    const { shopId, email, inviteSent } = await addClient(agency);
    expect(inviteSent).toBe(false);
    expect(await itemsOf(agency, clientShopsApi, { search: email })).toMatchObject([
      { id: shopId, owner: { email, invite: 'unsent' } },
    ]);

    const resend = () => agency.call(clientShopsApi.readdress, { shopId, email });
    expect(await resend()).toEqual({ outcome: 'inviteUnsent' });
    await api.clearFaults();
    expect(await resend()).toEqual({ outcome: 'invited' });
    expect(await itemsOf((await join(email)).client, shopsApi)).toMatchObject([
      { id: shopId, canManage: true },
    ]);
  });

  test('an existing user gets the shop only by accepting', async () => {
    const { agency } = await addAgency();
    const { owner, email } = await api.addShop();
    const { shopId, inviteSent } = await addClient(agency, { ownerEmail: email });
    expect([inviteSent, await statusOf(owner, shopsApi.read, { shopId })]).toEqual([true, 403]);
    const [{ id: inviteId }] = (await owner.call(invitesApi.pending)).items;
    await owner.call(invitesApi.accept, { inviteId });
    expect(await statusOf(owner, shopsApi.read, { shopId })).toBe(200);
  });

  test('removing a shop ends the agency’s access, and its owner keeps everything', async () => {
    const { agency, owner, shopId } = await addAgency({ reviews: [{ externalId: 'a', stars: 5 }] });
    const proxy = await startProxy(agency, shopId);
    await agency.call(clientShopsApi.remove, { shopId });
    expect(await itemsOf(agency, clientShopsApi)).toEqual([]);
    expect(await statusOf(proxy, shopsApi.list)).toBe(401);
    expect(await owner.call(shopsApi.read, { shopId })).toMatchObject({
      agencyId: null,
      linkState: 'linked',
    });
    expect(await itemsOf(owner, reviewsApi, { shopId, filter: 'all' })).toHaveLength(1);
  });

  test('removing a shop that nobody owns deletes it with its invitation', async () => {
    const { agency } = await addAgency();
    const { shopId, email } = await addClient(agency);
    await agency.call(clientShopsApi.remove, { shopId });
    expect(await database.repository(ShopEntity).existsBy({ id: shopId })).toBe(false);
    expect((await join(email)).user).toBeUndefined();
  });
});

describe('sub-agencies', () => {
  test('a parent sees all that is below it, and siblings see nothing of each other', async () => {
    const { agency } = await addAgency();
    const north = await addSubAgency(agency);
    const south = await addSubAgency(agency, { name: 'South' });
    const harbour = await addSubAgency(north.client, { name: 'Harbour' });
    const { shopId } = await addClient(harbour.client);
    expect(north.user.role).toBe('subagency');
    expect(await itemsOf(agency, clientShopsApi, { search: 'Kissa' })).toMatchObject([
      { subAgencyName: 'Harbour' },
    ]);
    expect(await itemsOf(agency, agenciesApi, { search: 'north' })).toMatchObject([
      { shopCount: 1, userCount: 1 },
    ]);

    expect(await itemsOf(south.client, clientShopsApi)).toEqual([]);
    expect(await itemsOf(south.client, agenciesApi)).toEqual([]);
    expect(await itemsOf(south.client, agencyUsersApi)).toMatchObject([{ email: south.email }]);
    const withIds = [clientShopsApi, agenciesApi, agencyUsersApi]
      .flatMap(Object.values)
      .filter(({ path }) => path.includes(':'));
    for (const endpoint of withIds) {
      for (const { id, user } of [north, harbour]) {
        const args = {
          shopId,
          subAgencyId: id,
          agencyUserId: user.id,
          name: 'Ours',
          email: newAddress(),
        };
        expect(await statusOf(south.client, endpoint, args), endpoint.path).toBe(403);
      }
    }
  });

  test('it can be renamed, and its first invitation moved until someone has joined', async () => {
    const { agency } = await addAgency();
    const [mistyped, email] = [newAddress(), newAddress()];
    const { id: subAgencyId } = await agency.call(agenciesApi.create, {
      name: 'Nroth',
      email: mistyped,
    });
    await agency.call(agenciesApi.rename, { subAgencyId, name: 'North' });
    await agency.call(agenciesApi.readdress, { subAgencyId, email });
    expect(await itemsOf(agency, agenciesApi)).toMatchObject([
      { name: 'North', firstUser: { email, invite: 'sent' } },
    ]);
    expect((await join(mistyped)).user).toBeUndefined();
    expect((await join(email)).user.agencyId).toBe(subAgencyId);
    expect(await statusOf(agency, agenciesApi.readdress, { subAgencyId, email: mistyped })).toBe(
      409,
    );
  });

  test('removing it passes every shop below to the parent, and stops its users at once', async () => {
    const { agency } = await addAgency();
    const north = await addSubAgency(agency);
    const harbour = await addSubAgency(north.client);
    const { shopId } = await addClient(harbour.client);
    const proxy = await startProxy(harbour.client, shopId);
    await agency.call(agenciesApi.remove, { subAgencyId: north.id });
    expect(await itemsOf(agency, agenciesApi)).toEqual([]);
    expect(await itemsOf(agency, clientShopsApi, { search: 'Kissa' })).toMatchObject([
      { id: shopId, subAgencyName: null },
    ]);
    for (const caller of [north.client, harbour.client, proxy])
      expect(await statusOf(caller, accountsApi.me)).toBe(401);
  });
});

describe('users', () => {
  test('a removed user’s session and proxy stop at once, and their account opens nothing', async () => {
    const { agency, shopId } = await addAgency();
    const { client, user, email } = await addColleague(agency);
    const proxy = await startProxy(client, shopId);
    await agency.call(agencyUsersApi.remove, { agencyUserId: user.id });
    for (const caller of [client, proxy]) expect(await statusOf(caller, accountsApi.me)).toBe(401);

    const { accessToken } = await api.call(accountsApi.logIn, { email, password: TEST_PASSWORD });
    expect(await statusOf(api.as(accessToken), clientShopsApi.list)).toBe(403);
    expect(await itemsOf(api.as(accessToken), shopsApi)).toEqual([]);
  });

  test('the last user stays, even when two remove each other at once', async () => {
    const { agency, agent } = await addAgency();
    await agency.call(agencyUsersApi.invite, { email: newAddress() });
    expect(await statusOf(agency, agencyUsersApi.remove, { agencyUserId: agent.id })).toBe(409);

    const { client, user } = await addColleague(agency);
    const statuses = await Promise.all([
      statusOf(agency, agencyUsersApi.remove, { agencyUserId: user.id }),
      statusOf(client, agencyUsersApi.remove, { agencyUserId: agent.id }),
    ]);
    expect(statuses.filter(status => status === 204)).toHaveLength(1);
  });

  test('an invitation can be withdrawn, and is refused for someone who has joined', async () => {
    const { agency, agent } = await addAgency();
    const email = newAddress();
    const { id } = await agency.call(agencyUsersApi.invite, { email });
    await agency.call(agencyUsersApi.remove, { agencyUserId: id });
    expect((await join(email)).user).toBeUndefined();
    expect(
      await statusOf(agency, agencyUsersApi.invite, { email: agent.email.toUpperCase() }),
    ).toBe(409);
  });
});

test('each list runs newest first across its pages', async () => {
  const { agency, agent } = await addAgency();
  const names = ['b', 'd', 'a', 'c'];
  for (const name of names) {
    tick();
    await addClient(agency, { name });
    await agency.call(agenciesApi.create, { name, email: newAddress() });
    await agency.call(agencyUsersApi.invite, { email: `${name}@example.com` });
    if (name === 'd') await join('d@example.com');
  }
  async function walk({ list }, cursor) {
    const { items, nextCursor } = await agency.call(list, { limit: 2, cursor });
    return [
      ...items.map(item => item.name ?? item.email),
      ...(nextCursor ? await walk({ list }, nextCursor) : []),
    ];
  }
  const newest = names.toReversed();
  expect(await walk(clientShopsApi)).toEqual([...newest, 'Suzuya']);
  expect(await walk(agenciesApi)).toEqual(newest);
  expect(await walk(agencyUsersApi)).toEqual([
    ...newest.map(name => `${name}@example.com`),
    agent.email,
  ]);
});
