import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { clientShopsApi } from '@shopbell/shared/api/agencies';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { staffApi } from '@shopbell/shared/api/staff';
import { DAY, MINUTE } from '@shopbell/shared/durations';
import { addTestStaff } from '../../../dev/stand-in/test-users';
import { inboxOf, kindsOf, notifyingStandIn, tokyo } from '../../../test/helpers/notified-shop';
import { ProxySessionEntity } from '../access/entities/proxy-session.entity';
import { StaffGrantEntity } from '../access/entities/staff-grant.entity';
import { AccessTokens } from '../accounts/access-tokens';
import { Settings } from '../common/config/settings';
import { createServer } from '../create-server';
import { DeliveryService } from './delivery.service';
import { LiveService } from './live.service';

const { api, standIn, addShop, passTime } = await notifyingStandIn();
const { app, clock, database } = standIn;

async function addStaff({ shopId }, permissions, language = 'en') {
  const { token, ...user } = await addTestStaff(standIn, { shopId, permissions }, { language });
  return Object.assign(api.as(token), user);
}

async function startProxy(agencyToken, { shopId }) {
  const tokens = app.get(AccessTokens);
  const { sessionId } = tokens.read(agencyToken);
  const proxies = database.repository(ProxySessionEntity);
  const { id } = await proxies.save({ sessionId, shopId, lastUsedAt: clock.now() });
  const proxy = api.as(tokens.issue({ sessionId, proxyId: id }, DAY));
  return Object.assign(proxy, { end: () => proxies.delete(id) });
}

const collect = async (caller, deviceId = 'phone') =>
  (await caller.call(notificationsApi.collect, { deviceId })).items.map(({ kind }) => kind);

describe('recipients', () => {
  test('staff hear what their grant covers at delivery, each in their own language', async () => {
    const shop = await addShop();
    const [poster, leaver] = [await addStaff(shop, ['posts']), await addStaff(shop, ['reviews'])];
    await api.changeGoogle(shop.shopId, { phone: '222' });
    await shop.receive(tokyo(11, '02:00'), { externalId: 'a', stars: 5 });
    await shop.raise('post_failed', randomUUID());
    await database.repository(StaffGrantEntity).delete({ userId: leaver.userId });
    const newcomer = await addStaff(shop, ['reviews'], 'es');
    await api.settle(tokyo(11, '09:00'));

    expect(await shop.kinds()).toEqual(['listing_changed', 'morning_bundle', 'post_failed']);
    expect(await kindsOf(poster)).toEqual(['post_failed']);
    expect(await kindsOf(leaver)).toEqual([]);
    expect(await inboxOf(newcomer)).toMatchObject([
      { body: 'Has recibido 1 reseña durante la noche.' },
    ]);
  });

  test('an agency hears a shop only while it acts as that shop', async () => {
    const [shop, other] = [await addShop({ agency: true }), await addShop()];
    const agency = api.as(shop.agencyToken);
    await shop.raise('post_failed');
    const proxy = await startProxy(shop.agencyToken, shop);
    await startProxy(shop.agencyToken, other);
    await shop.raise('listing_changed');
    await other.raise('post_rejected');
    expect(await kindsOf(proxy)).toEqual(['listing_changed']);
    expect([await collect(agency), await collect(proxy)]).toEqual([[], ['listing_changed']]);

    await proxy.end();
    await shop.raise('post_awaiting_approval');
    expect(await kindsOf(agency)).toEqual(['listing_changed', 'post_rejected']);
  });

  test('staff and an agency that lose a shop keep none of its news', async () => {
    const shop = await addShop({ agency: true });
    const { shopId, owner } = shop;
    const [leaver, stayer] = [await addStaff(shop, ['posts']), await addStaff(shop, ['posts'])];
    const agency = api.as(shop.agencyToken);
    const heard = () => Promise.all([leaver, agency, stayer, owner].map(kindsOf));
    await startProxy(shop.agencyToken, shop);
    await shop.raise('post_failed');
    expect((await heard()).flat()).toHaveLength(4);

    await owner.call(staffApi.remove, { shopId, email: leaver.email });
    await agency.call(clientShopsApi.remove, { shopId });
    expect(await heard()).toEqual([[], [], ['post_failed'], ['post_failed']]);
  });

  test('waiting for news keeps no idle proxy alive', async () => {
    const shop = await addShop({ agency: true });
    const proxy = await startProxy(shop.agencyToken, shop);
    await passTime(59 * MINUTE);
    await collect(proxy);
    await passTime(MINUTE);
    await shop.raise('listing_changed');
    await expect(collect(proxy)).rejects.toThrow('401');
    expect(await kindsOf(api.as(shop.agencyToken))).toEqual([]);
  });
});

describe('the inbox', () => {
  test('each device collects a notification once, unless it has been seen', async () => {
    const { owner, raise } = await addShop();
    await raise('listing_changed');
    expect((await Promise.all([collect(owner), collect(owner)])).flat()).toHaveLength(1);
    expect(await collect(owner, 'tablet')).toHaveLength(1);
    await owner.call(notificationsApi.markSeen);
    expect(await collect(owner, 'spare phone')).toEqual([]);
  });

  test('a person marks one or all of their own as seen, and nobody else’s', async () => {
    const [shop, stranger] = [await addShop(), await addShop()];
    const unseen = async () => (await shop.owner.call(notificationsApi.unseen)).count;
    for (const kind of ['listing_changed', 'post_failed', 'post_rejected']) await shop.raise(kind);
    const [{ id }] = await shop.inbox();

    await stranger.owner.call(notificationsApi.markSeen, { id });
    expect(await unseen()).toBe(3);
    await shop.owner.call(notificationsApi.markSeen, { id });
    expect(await unseen()).toBe(2);
    await shop.owner.call(notificationsApi.markSeen);
    expect(await unseen()).toBe(0);
  });

  test('it pages newest first, and forgets what is over 90 days old', async () => {
    const { owner, raise } = await addShop();
    for (const kind of ['post_rejected', 'post_failed', 'listing_changed']) {
      clock.hold(clock.after(50 * DAY));
      await raise(kind);
    }
    const first = await owner.call(notificationsApi.list, { limit: 1 });
    expect(first.items).toMatchObject([{ kind: 'listing_changed', shopName: 'Suzuya' }]);
    expect(await owner.call(notificationsApi.list, { cursor: first.nextCursor })).toMatchObject({
      items: [{ kind: 'post_failed' }],
      nextCursor: null,
    });
  });
});

describe('the live stream', () => {
  /** Gives a function that waits for the next call to collect, or for the stream's end. */
  async function listen({ token }, url = api.url) {
    const { body } = await fetch(url + notificationsApi.listen.path, {
      method: 'POST',
      headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
    });
    const reader = body.pipeThrough(new TextDecoderStream()).getReader();
    async function next() {
      const { done, value } = await reader.read();
      if (done) return 'ended';
      return value.includes('collect') ? 'collect' : next();
    }
    expect(await next()).toBe('collect');
    return next;
  }

  test('it rings on delivery, and ends with its session or proxy', async () => {
    const shop = await addShop({ agency: true });
    const proxy = await startProxy(shop.agencyToken, shop);
    const streams = [await listen(shop), await listen(proxy)];
    const heard = () => Promise.all(streams.map(next => next()));
    await shop.raise('listing_changed');
    expect(await heard()).toEqual(['collect', 'collect']);

    const [toAgency] = await inboxOf(proxy);
    await Promise.all([shop.owner.call(accountsApi.logOut), proxy.end()]);
    for (const { userId } of [shop, toAgency]) await app.get(LiveService).ring(userId);
    expect(await heard()).toEqual(['ended', 'ended']);
  });

  // The embedded database serves one process only.
  test.runIf(process.env.TEST_DATABASE_URL)(
    'a server started overnight sends the bundle once, rings every server, and can still shut down',
    async () => {
      const shop = await addShop();
      await shop.receive(tokyo(11, '02:00'), { externalId: 'a', stars: 5 });
      const second = await createServer(app.get(Settings), clock);
      await second.listen(0, '127.0.0.1');
      const [here, there] = [await listen(shop), await listen(shop, await second.getUrl())];

      clock.hold(tokyo(11, '09:00'));
      await second.get(DeliveryService).deliverFor(shop);
      expect([await here(), await there()]).toEqual(['collect', 'collect']);
      await second.close();
      expect(await there()).toBe('ended');
      await api.settle();
      expect(await shop.kinds()).toEqual(['morning_bundle']);
    },
  );
});
