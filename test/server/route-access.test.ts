import { expect, test, vi } from 'vitest';
import { proxyApi } from '@shopbell/shared/api/proxy';
import { permissions, shopsApi } from '@shopbell/shared/api/shops';
import { MINUTE } from '@shopbell/shared/durations';
import { addTestStaff, addTestUser } from '../../dev/stand-in/test-users';
import { AgencyEntity } from '../../server/src/accounts/entities/agency.entity';
import { AppError } from '../../server/src/common/app-error';
import { RateLimitGuard } from '../../server/src/common/http/rate-limit.guard';
import { servedRoutes } from '../helpers/served-routes';
import { ownStandIn } from '../helpers/stand-in';
import { addFurnishedShop, audienceByRoute } from './routes';

const { api, standIn } = await ownStandIn();
const { app, clock, database } = standIn;
const { shop, ids } = await addFurnishedShop({ api, standIn });
const routes = servedRoutes(app);
clock.hold(clock.now());

async function staffWith(granted) {
  const { token } = await addTestStaff(standIn, { shopId: shop.shopId, permissions: granted });
  return token;
}

const proxyOf = async ({ agencyToken, shopId }) =>
  (await api.as(agencyToken).call(proxyApi.start, { shopId })).accessToken;

async function deadProxies(parentAgency) {
  const endedProxy = await proxyOf(shop);
  await api.as(endedProxy).call(proxyApi.end);
  const idleProxy = await proxyOf({ ...shop, agencyToken: parentAgency });
  clock.hold(clock.after(60 * MINUTE));
  return { endedProxy, idleProxy };
}

/** Puts a parent above the shop's agency, and a sibling beside it. */
async function addAgencyRelatives() {
  const agencies = database.repository(AgencyEntity);
  const parent = await agencies.save({ name: 'Parent', createdAt: clock.now() });
  const below = { parentId: parent.id, ancestorIds: [parent.id] };
  await agencies.update((await shop.owner.call(shopsApi.read, ids)).agencyId, below);
  const sibling = await agencies.save({ name: 'Sibling', createdAt: clock.now(), ...below });
  return {
    parentAgency: (await addTestUser(standIn, { role: 'agency', agencyId: parent.id })).token,
    siblingAgency: (await addTestUser(standIn, { role: 'subagency', agencyId: sibling.id })).token,
  };
}

const elsewhere = await api.addShop({ agency: true });
const staff = Object.fromEntries(
  await Promise.all(permissions.map(async name => [`staff:${name}`, await staffWith([name])])),
);
const accountHolders = {
  owner: shop.token,
  ...staff,
  agency: shop.agencyToken,
  ...(await addAgencyRelatives()),
  otherOwner: elsewhere.token,
};
const dead = await deadProxies(accountHolders.parentAgency);
const signedIn = {
  ...accountHolders,
  proxy: await proxyOf(shop),
  otherProxy: await proxyOf(elsewhere),
};
const callers = {
  ...signedIn,
  nobody: undefined,
  forged: `${shop.token}x`,
  ...dead,
};

const managers = ['owner', 'proxy'];
const overseers = ['agency', 'parentAgency'];
const audiences = {
  anyone: Object.keys(callers),
  signedIn: Object.keys(signedIn),
  accountHolders: Object.keys(accountHolders),
  agencyUsers: [...overseers, 'siblingAgency'],
  overseers,
  administrators: [...managers, ...overseers],
  managers,
  members: [...managers, ...Object.keys(staff)],
  ...Object.fromEntries(permissions.map(name => [name, [...managers, `staff:${name}`]])),
};

// The guard after the access guard stops every call that gets so far, so that no handler runs.
const ADMITTED = 418;
vi.spyOn(RateLimitGuard.prototype, 'canActivate').mockRejectedValue(
  new AppError({ code: 'admitted', status: ADMITTED, message: {} }),
);

test('the table names every route, and no other', () => {
  expect(routes.map(route => route.name).sort()).toEqual(Object.keys(audienceByRoute).sort());
});

test.each(routes)('$name admits only its audience', async ({ name, endpoint }) => {
  const admitted = audiences[audienceByRoute[name]];
  const [expected, found] = [{}, {}];
  for (const [caller, token] of Object.entries(callers)) {
    expected[caller] = admitted.includes(caller) ? ADMITTED : caller in signedIn ? 403 : 401;
    found[caller] = (
      await api.as(token).attempt(endpoint, { ...ids, text: 'Merci', to: 'en', message: 'Why?' })
    ).status;
  }
  expect(found).toEqual(expected);
});
