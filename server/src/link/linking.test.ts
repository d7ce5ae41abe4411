import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { linkApi } from '@shopbell/shared/api/link';
import { shopsApi } from '@shopbell/shared/api/shops';
import { MINUTE } from '@shopbell/shared/durations';
import { addTestUser } from '../../../dev/stand-in/test-users';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { Jobs } from '../common/jobs/jobs';
import { linkTakenOver } from './link.events';

const { api, standIn } = await ownStandIn();
const { clock, google } = standIn;
clock.hold(new Date('2026-03-10T03:00Z'));

const queryOf = url => Object.fromEntries(new URL(url).searchParams);
const redirectFrom = async (url, request = {}) =>
  (await fetch(url, { ...request, redirect: 'manual' })).headers.get('location');
const addLocation = (fields = {}) =>
  google.directory.addLocation({ id: randomUUID(), title: 'Suzuya', ...fields });
const refusal = (status, code) => ({ status, body: { code } });

async function newShop(owner?) {
  owner ??= api.as((await addTestUser(standIn)).token);
  const { id: shopId } = await owner.call(shopsApi.create, {
    name: '麺屋すず',
    industry: 'restaurant',
  });
  const start = async () => (await owner.call(linkApi.start, { shopId })).url;
  const complete = (ticket, { id }) =>
    owner.attempt(linkApi.complete, { shopId, ticket, locationId: id });
  const ticketAs = async user =>
    queryOf(await redirectFrom(google.grants.answerConsent(queryOf(await start()), user))).ticket;
  return {
    owner,
    shopId,
    start,
    complete,
    ticketAs,
    link: async (location, user = location.owner) => complete(await ticketAs(user), location),
    choices: async (ticket, search?) =>
      (await owner.call(linkApi.locations, { shopId, ticket, search })).items,
    state: async () => (await owner.call(shopsApi.read, { shopId })).linkState,
    unlink: () => owner.call(linkApi.unlink, { shopId }),
  };
}

const press = (decision, consentUrl) =>
  redirectFrom(consentUrl, { method: 'POST', body: new URLSearchParams({ decision }) });

describe('consent', () => {
  test('links a shop only once its user is back and has picked a location', async () => {
    const shop = await newShop();
    const consentUrl = await shop.start();
    expect(await (await fetch(consentUrl)).text()).toContain('stand-in');

    const returnUrl = await redirectFrom(await press('allow', consentUrl));
    expect(returnUrl).toContain(`shopbell://link?shopId=${shop.shopId}&ticket=`);
    expect(await shop.state()).toBe('unlinked');

    const { ticket } = queryOf(returnUrl);
    const [location] = await shop.choices(ticket);
    expect(location).toMatchObject({
      title: '麺屋すず',
      address: '京都府 京都市中京区鈴屋町12-3',
      verified: true,
    });
    expect((await shop.complete(ticket, location)).body).toMatchObject({
      linkState: 'linked',
      gbpLocationId: location.id,
      firstLinkedAt: clock.now().toISOString(),
      reviewsUrl: `https://search.google.com/local/reviews?placeid=ChIJ${location.id}`,
    });
  });

  test('says why there is no ticket', async () => {
    const { shopId, start } = await newShop();
    const outcomeOf = async callbackUrl => queryOf(await redirectFrom(callbackUrl));
    expect(await outcomeOf(await press('deny', await start()))).toEqual({
      shopId,
      failure: 'denied',
    });

    const withoutScope = (await start()).replace('business.manage', 'userinfo.email');
    expect(await outcomeOf(await press('allow', withoutScope))).toEqual({
      shopId,
      failure: 'denied',
    });

    await api.addFault({ target: 'google', path: '/token' });
    expect(await outcomeOf(await press('allow', await start()))).toEqual({
      shopId,
      failure: 'failed',
    });
    expect(await outcomeOf(`${api.url}/link/callback?code=x`)).toEqual({ failure: 'expired' });
  });

  test('takes a state once, even when it arrives twice at a time', async () => {
    const callbackUrl = await press('allow', await (await newShop()).start());
    const returns = await Promise.all([redirectFrom(callbackUrl), redirectFrom(callbackUrl)]);
    expect(returns.map(url => queryOf(url).failure).sort()).toEqual(['expired', undefined]);
  });

  test.each([
    [10 * MINUTE - 1, undefined],
    [10 * MINUTE, 'expired'],
  ])('after %i ms, the failure is %s', async (wait, failure) => {
    const callbackUrl = await press('allow', await (await newShop()).start());
    clock.hold(clock.after(wait));
    expect(queryOf(await redirectFrom(callbackUrl)).failure).toBe(failure);
  });
});

describe('a ticket', () => {
  test('serves only its own user and shop, and only once', async () => {
    const [shop, stranger, location] = [await newShop(), await newShop(), addLocation()];
    const ticket = await shop.ticketAs(location.owner);
    for (const other of [stranger, await newShop(shop.owner)]) {
      expect(await other.complete(ticket, location)).toMatchObject(refusal(409, 'link_expired'));
    }
    const taps = await Promise.all([1, 2].map(() => shop.complete(ticket, location)));
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('expires, and its tokens are then thrown away', async () => {
    const [shop, location] = [await newShop(), addLocation()];
    const ticket = await shop.ticketAs(location.owner);
    clock.hold(clock.after(10 * MINUTE));
    expect(await shop.complete(ticket, location)).toMatchObject(refusal(409, 'link_expired'));
    await api.settle();
    expect(await standIn.database.rows('SELECT FROM link_tickets')).toEqual([]);
  });

  test('and the link that it becomes hold no readable token', async () => {
    const [shop, location] = [await newShop(), addLocation()];
    await shop.link(location);
    await shop.ticketAs(location.owner);
    for (const table of ['links', 'link_tickets']) {
      const [row] = await standIn.database.rows(`SELECT * FROM ${table} WHERE "shopId" = $1`, [
        shop.shopId,
      ]);
      expect(JSON.stringify(row) + atob(row.sealedTokens)).not.toMatch(/fake-(access|refresh)/);
    }
  });
});

describe('locations', () => {
  test('come from every account and page, once each', async () => {
    const { owner } = addLocation();
    const owned = Array.from({ length: 204 }, () => addLocation({ owner }));
    for (let group = 0; group < 25; group++) owner.joinGroup('MANAGER', [addLocation(), owned[0]]);
    const shop = await newShop();
    expect(await shop.choices(await shop.ticketAs(owner))).toHaveLength(230);
  });

  test('are searched as people type', async () => {
    const { owner } = addLocation({ title: '京都 ラーメン 100%' });
    addLocation({ owner, title: 'Café Almudena', language: 'es' });
    const shop = await newShop();
    const ticket = await shop.ticketAs(owner);
    const titlesFor = async search =>
      (await shop.choices(ticket, search)).map(({ title }) => title);

    expect(await titlesFor(' ＣＡＦＥ　madrid ')).toEqual(['Café Almudena']);
    expect(await titlesFor('京都ﾗｰﾒﾝ')).toEqual(['京都 ラーメン 100%']);
    expect(await titlesFor('%')).toEqual(['京都 ラーメン 100%']);
    expect(await titlesFor('.*')).toEqual([]);
  });

  test('can be asked for again after Google fails', async () => {
    const shop = await newShop();
    const ticket = await shop.ticketAs(addLocation().owner);
    await api.addFault({ target: 'google', path: '/locations$' });
    await expect(shop.choices(ticket)).rejects.toThrow('google_unavailable');
    await api.clearFaults();
    await api.addFault({ target: 'google', path: '/accounts$', status: 401, times: 1 });
    expect(await shop.choices(ticket)).toHaveLength(1);
  });

  test('must be the user’s and verified, and a wrong pick costs no ticket', async () => {
    const [shop, location] = [await newShop(), addLocation()];
    const unverified = addLocation({ owner: location.owner, verified: false });
    const ticket = await shop.ticketAs(location.owner);
    expect(await shop.complete(ticket, addLocation())).toMatchObject(
      refusal(422, 'location_unknown'),
    );
    expect(await shop.complete(ticket, unverified)).toMatchObject(
      refusal(422, 'location_unverified'),
    );
    expect((await shop.complete(ticket, location)).status).toBe(200);
  });

  test('a shop relinks only to its own, and keeps the date of its first link', async () => {
    const [shop, location] = [await newShop(), addLocation()];
    const branch = addLocation({ owner: location.owner });
    const first = await shop.link(location);
    await shop.unlink();
    clock.hold(clock.after(MINUTE));

    const ticket = await shop.ticketAs(location.owner);
    expect(await shop.choices(ticket)).toMatchObject([{ id: location.id }]);
    expect(await shop.complete(ticket, branch)).toMatchObject(refusal(409, 'location_differs'));
    expect(await shop.complete(ticket, location)).toEqual(first);
  });
});

describe('a location’s one live link', () => {
  async function linkedByManager() {
    const [holder, location] = [await newShop(), addLocation()];
    const manager = google.directory.user(randomUUID());
    manager.joinGroup('MANAGER', [location]);
    await holder.link(location, manager);
    return { holder, location, manager };
  }

  test('can be taken over by its owner at Google', async () => {
    const { holder, location, manager } = await linkedByManager();
    const publish = vi.spyOn(standIn.app.get(Jobs), 'publish');
    const shop = await newShop();
    const ticket = await shop.ticketAs(location.owner);
    expect(await shop.choices(ticket)).toMatchObject([{ linkedElsewhere: true }]);

    await shop.complete(ticket, location);
    expect([await holder.state(), await shop.state()]).toEqual(['unlinked', 'linked']);
    expect(publish).toHaveBeenCalledWith(linkTakenOver, { shopId: holder.shopId });
    expect(manager.grant.revoked).toBe(true);
  });

  test('cannot be taken over by a manager', async () => {
    const { holder, location, manager } = await linkedByManager();
    expect(await (await newShop()).link(location, manager)).toMatchObject(
      refusal(409, 'location_taken'),
    );
    expect(await holder.state()).toBe('linked');
  });

  test('stays one when two shops link at once', async () => {
    const [shops, location] = [[await newShop(), await newShop()], addLocation()];
    const answers = await Promise.all(shops.map(shop => shop.link(location)));
    expect(answers).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect((await Promise.all(shops.map(shop => shop.state()))).sort()).toEqual([
      'linked',
      'unlinked',
    ]);
    expect(location.owner.grant.revoked).toBe(false);
  });
});

describe('unlinking', () => {
  test('revokes Google’s grant only with the last shop that uses it', async () => {
    const [first, second, location] = [await newShop(), await newShop(), addLocation()];
    await first.link(location);
    await second.link(addLocation({ owner: location.owner }));

    await first.unlink();
    expect(location.owner.grant.revoked).toBe(false);
    await second.unlink();
    expect(location.owner.grant.revoked).toBe(true);
  });

  test('works while Google is down, and can be repeated', async () => {
    const shop = await newShop();
    await shop.link(addLocation());
    await api.addFault({ target: 'google', path: '/revoke' });
    expect((await shop.unlink()).linkState).toBe('unlinked');
    expect((await shop.unlink()).linkState).toBe('unlinked');
  });
});
