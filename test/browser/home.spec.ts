import { button, expect, ownDemo, shown, tab, test } from '../helpers/browser';
import { addFigureShop } from '../helpers/figure-shops';

const demo = ownDemo();

const tile = (page, name) => button(page, new RegExp(`^${name}`));

/** Changes an answer on its way to the app, for a state that the stand-in cannot hold still. */
const amend = (page, path, change) =>
  page.route(path, async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, ...change(json) } });
  });

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('each tile opens its chart', async ({ page }) => {
  await demo.openAs(page, await addFigureShop(demo.api, 'full'));
  await expect(shown(page, 'May so far · data through May 20')).toBeVisible();
  await expect(tile(page, 'Calls')).toHaveText('Calls+801,542 total · 5.2%');
  await expect(shown(page, '3This month1Last month1Last year')).toBeVisible();

  const charts = { Calls: 'Calls', Reviews: 'Reviews', Routes: 'Routes', 'Web clicks': 'Website' };
  for (const [name, chart] of Object.entries(charts)) {
    await tile(page, name).click();
    await expect(page.getByRole('img', { name: `Chart: ${chart} by day` })).toBeVisible();
    await tab(page, 'Home').click();
  }
});

test('waiting reviews are one tap from their reply', async ({ page }) => {
  await demo.openAs(page, await addFigureShop(demo.api, 'full'));
  await expect(shown(page, '2 reviews are waiting')).toBeVisible();
  await button(page, 'Answer').click();
  await expect(shown(page, 'Le bouillon est délicieux').first()).toBeVisible();
});

test('the older backlog is offered once nothing waits', async ({ page }) => {
  const reviews = [
    { externalId: 'old', stars: 4, author: 'Old Friend', createdAt: '2025-02-01T03:00:00Z' },
  ];
  await demo.openAs(page, await addFigureShop(demo.api, 'new', { reviews }));
  await expect(shown(page, '1 review from over 30 days ago has no reply yet.')).toBeVisible();
  await button(page, 'Answer older reviews').click();
  await expect(shown(page, 'Old Friend').first()).toBeVisible();
});

test('a failed refresh keeps the dated figures, and coming back updates them', async ({ page }) => {
  const shop = await addFigureShop(demo.api, 'full');
  await demo.api.changeGoogle(shop.shopId, { metrics: [{ date: '2026-05-21', calls: 9 }] });
  await demo.api.addFault({ target: 'google', path: 'DailyMetrics', status: 400 });
  await demo.api.settle();
  await demo.openAs(page, shop);
  await expect(shown(page, /These are from May 23, 2026/)).toBeVisible();
  await expect(tile(page, 'Calls')).toContainText('+80');

  await demo.api.clearFaults();
  const later = { now: '2026-05-23T03:15Z', exceptShops: [shop.shopId] };
  await demo.api.control('POST', '/settle', later);
  await tab(page, 'More').click();
  await tab(page, 'Home').click();
  await expect(tile(page, 'Calls')).toContainText('+89');
  await expect(shown(page, 'data through May 21')).toBeVisible();
  await expect(shown(page, 'couldn’t be updated')).toHaveCount(0);
});

test('a reached goal is celebrated once', async ({ page }) => {
  const shop = await addFigureShop(demo.api, 'full');
  const { shopId, owner } = shop;
  await demo.openAs(page, shop);
  await expect(shown(page, '4.20 of 4.3')).toBeVisible();
  await expect(shown(page, '1 more five-star review reaches it')).toBeVisible();

  await page.goto('about:blank');
  await demo.api.changeGoogle(shopId, { reviews: [{ externalId: 'new', stars: 5 }] });
  await demo.api.settle();
  await demo.open(page);
  await expect(shown(page, 'You reached 4.3 stars!')).toBeVisible();
  await expect
    .poll(async () => (await owner.send('GET', `/shops/${shopId}/home`)).body.rating.celebrate)
    .toBeNull();

  await Promise.all([page.waitForResponse(/metrics\/refresh/), page.reload()]);
  await expect(shown(page, '4.33 of 4.4')).toBeVisible();
  await expect(shown(page, 'You reached')).toHaveCount(0);
});

test('staff without permissions see the rating, and nothing that they may not open', async ({
  page,
}) => {
  await amend(page, /\/shops\?/, ({ items }) => ({
    items: items.map(shop => ({ ...shop, permissions: [], canManage: false })),
  }));
  await amend(page, /\/home\b/, ({ tiles }) => ({
    tiles: { ...tiles, calls: null, routes: null, web: null },
    inbox: null,
    sales: null,
    dataThrough: null,
  }));
  await demo.openAs(page, await addFigureShop(demo.api, 'full'));
  await expect(shown(page, '5 total · 60%')).toBeVisible();
  await expect(tile(page, 'Reviews')).toHaveCount(0);
  await expect(shown(page, /Calls|waiting|Estimated sales|Google/)).toHaveCount(0);
});
