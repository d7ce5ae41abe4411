import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';
import { button, expect, field, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { storedOnDevice } from '../helpers/device-storage';

const demo = ownDemo();

const REVIEW = 'The broth was wonderful and the staff were kind.';
const OFFLINE = 'Offline. You can read what is saved.';
const api = url => url.pathname !== '/' && !url.pathname.startsWith('/__dev/');

async function openShop(page) {
  const shop = await demo.api.addShop({
    reviews: [{ externalId: 'a', stars: 5, comment: REVIEW }],
  });
  await demo.openAs(page, shop);
  await tab(page, 'Reviews').waitFor();
  return shop;
}

async function openCachedList(page) {
  const shop = await openShop(page);
  await tab(page, 'Reviews').click();
  await expect.poll(() => storedOnDevice(page)).toContain(REVIEW);
  return shop;
}

const spoil = (page, ...tokens) =>
  page.evaluate(names => {
    const spoilt = Object.fromEntries(names.map(name => [name, 'expired']));
    localStorage.setItem(
      'vault',
      JSON.stringify({ ...JSON.parse(localStorage.getItem('vault')), ...spoilt }),
    );
  }, tokens);

test('a failed read offers a retry, and a 403 says "Not permitted"', async ({ page }) => {
  await demo.api.addFault({ target: 'api', path: '/reviews$', status: 500 });
  await openShop(page);
  await tab(page, 'Reviews').click();
  await expect(shown(page, 'This didn’t load')).toBeVisible();
  await demo.api.clearFaults();
  await demo.api.addFault({ target: 'api', path: '/reviews$', status: 403 });
  await button(page, 'Try again').click();
  await expect(shown(page, 'Not permitted')).toBeVisible();
});

test('offline, the saved list opens under a banner, and the app recovers by itself', async ({
  page,
}) => {
  await openCachedList(page);
  await page.route(api, route => route.abort());
  await page.reload();
  await tab(page, 'Reviews').click();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(shown(page, REVIEW)).toBeVisible();
  await page.unroute(api);
  await expect(shown(page, OFFLINE)).toBeHidden();
});

test('an expired token is renewed unnoticed, and a dead session returns to the login', async ({
  page,
}) => {
  await openShop(page);
  await spoil(page, 'accessToken');
  await page.reload();
  await tab(page, 'Reviews').click();
  await expect(shown(page, REVIEW)).toBeVisible();

  await spoil(page, 'accessToken', 'refreshToken');
  await page.reload();
  await expect(button(page, 'Log in')).toBeVisible();
});

test('after logout and another login, nothing of the first user is on the device', async ({
  page,
}) => {
  const first = await openCachedList(page);
  const second = await demo.api.addShop({ name: 'Kissa Hinata' });
  await openFromMore(page, 'Log out');
  await page.getByRole('dialog').getByRole('button', { name: 'Log out' }).click();
  await field(page, 'E-mail').fill(second.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Log in').click();
  await expect.poll(() => storedOnDevice(page)).toContain(second.shopId);

  await page.route(api, route => route.abort());
  await page.reload();
  await tab(page, 'Reviews').click();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(shown(page, REVIEW)).toBeHidden();
  expect(await storedOnDevice(page)).not.toContain(first.shopId);
});
