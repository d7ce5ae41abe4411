import { beforeEach, expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { proxyApi } from '@shopbell/shared/api/proxy';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { shopsApi } from '@shopbell/shared/api/shops';
import { MINUTE } from '@shopbell/shared/durations';
import { agencyBuilder } from '../../../test/helpers/agencies';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { ReplyWriteEntity } from '../replies/entities/reply-write.entity';

const { api, standIn } = await ownStandIn();
const { clock, database } = standIn;
const { addAgency, addClient, addColleague, startProxy } = agencyBuilder(api);

const statusOf = async proxy => (await proxy.attempt(shopsApi.list)).status;

beforeEach(() => clock.hold(new Date('2026-03-10T12:00+09:00')));

test('a proxy opens its one shop with the owner’s rights, and no other of the agency', async () => {
  const { agency, shopId } = await addAgency();
  const other = await addClient(agency);
  const proxy = await startProxy(agency, shopId);
  expect((await proxy.call(shopsApi.list)).items).toMatchObject([{ id: shopId, canManage: true }]);
  expect((await proxy.attempt(shopsApi.read, other)).status).toBe(403);
  expect((await proxy.attempt(proxyApi.start, other)).status).toBe(403);
});

test.each([
  ['its own token ends it', ({ proxy }) => proxy.call(proxyApi.end)],
  ['the agency’s token ends it', ({ agency }) => agency.call(proxyApi.end)],
  ['its user logs out', ({ agency }) => agency.call(accountsApi.logOut)],
  ['its session starts another', ({ agency, shopId }) => startProxy(agency, shopId)],
])('a proxy dies when %s, and a colleague’s lives on', async (_, end) => {
  const { agency, shopId } = await addAgency();
  const colleagues = await startProxy((await addColleague(agency)).client, shopId);
  const proxy = await startProxy(agency, shopId);
  await end({ agency, proxy, shopId });
  expect([await statusOf(proxy), await statusOf(colleagues)]).toEqual([401, 200]);
});

test('a proxy dies after 60 idle minutes, and its user stays logged in', async () => {
  const { agency, shopId } = await addAgency();
  const proxy = await startProxy(agency, shopId);
  const afterIdling = minutes => {
    clock.hold(clock.after(minutes * MINUTE));
    return statusOf(proxy);
  };
  expect([await afterIdling(59), await afterIdling(59), await afterIdling(60)]).toEqual([
    200, 200, 401,
  ]);
  expect(await statusOf(agency)).toBe(200);
});

test('a reply sent through a proxy is logged under the agency user', async () => {
  const { agency, agent, shopId } = await addAgency({ reviews: [{ externalId: 'a', stars: 5 }] });
  const proxy = await startProxy(agency, shopId);
  const [{ id: reviewId }] = (await proxy.call(reviewsApi.list, { shopId, filter: 'all' })).items;
  await proxy.call(repliesApi.send, { reviewId, text: 'Thank you!' });
  expect(await database.repository(ReplyWriteEntity).findBy({ reviewId })).toMatchObject([
    { repliedByUserId: agent.id },
  ]);
});

test('the agency hears of a review only during the proxy', async () => {
  const { agency, shopId } = await addAgency();
  async function heardAfter(externalId) {
    await api.changeGoogle(shopId, { reviews: [{ externalId, stars: 5 }] });
    await api.settle(clock.after(MINUTE));
    return (await agency.call(notificationsApi.list)).items.length;
  }
  expect(await heardAfter('before')).toBe(0);
  const proxy = await startProxy(agency, shopId);
  expect(await heardAfter('during')).toBe(1);
  await proxy.call(proxyApi.end);
  expect(await heardAfter('after')).toBe(1);
});
