import { button, expect, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { addStaff } from '../helpers/staff';

const demo = ownDemo();

test.beforeEach(() => demo.api.settle('2026-03-10T03:00Z'));

async function receive({ shopId }, changes) {
  await demo.api.changeGoogle(shopId, changes);
  await demo.api.settle();
}

const answered = async ({ shopId }) =>
  (await demo.api.readGoogle(shopId)).replyWrites.map(write => write.externalId);

async function connect(page, label) {
  await button(page, label).click();
  await button(page, 'Allow').click();
  await button(page, 'Connect this location').click();
  await expect(tab(page, 'Home')).toBeVisible();
}

const praise = { externalId: 'good', stars: 5, author: 'Ann', comment: 'The broth was wonderful.' };

test('at 3 stars and up, a 1-star review is flagged and notified, and praise is answered', async ({
  page,
}) => {
  const shop = await demo.api.addShop({ language: 'en' });
  await demo.openAs(page, shop);
  await openFromMore(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Reply automatically' });
  await toggle.click();
  await button(page, 'Cancel').click();
  await expect(toggle).not.toBeChecked();

  await button(page, /^Which reviews/).click();
  await expect(page.getByRole('radio')).toHaveCount(5);
  await page.getByRole('radio', { name: '3 stars and up' }).click();
  await toggle.click();
  await button(page, 'Agree and turn on').click();
  await expect(shown(page, 'Running')).toBeVisible();
  await expect(button(page, /^Which reviews/)).toContainText('3 stars and up');

  const complaint = { externalId: 'bad', stars: 1, author: 'Bob', comment: 'The soup was cold.' };
  await receive(shop, { reviews: [praise, complaint] });
  expect(await answered(shop)).toEqual(['good']);

  await button(page, 'Reply history').click();
  await expect(shown(page, praise.comment)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Bob One-star review/).click();
  await expect(shown(page, complaint.comment)).toBeVisible();

  await page.reload();
  await tab(page, 'Reviews').click();
  await shown(page, /^Flagged/)
    .first()
    .click();
  await expect(page.getByTestId('review-row')).toContainText(['Bob']);
  await tab(page, 'Home').click();
  await button(page, /^Notifications/).click();
  await expect(shown(page, /^A 1-star review looks like a complaint/)).toBeVisible();
});

test('a revoked token shows the banner and pauses autopilot, and relinking resumes both', async ({
  page,
}) => {
  const shop = await demo.api.addShop({ language: 'en' });
  await shop.owner.send('PATCH', `/shops/${shop.shopId}/autopilot`, {
    enabled: true,
    confirmed: true,
  });
  await demo.openAs(page, shop);
  await tab(page, 'More').click();
  await receive(shop, { revoked: true, reviews: [praise] });

  const banner = shown(page, /^The Google connection is broken$/);
  for (const name of ['Home', 'Reviews']) {
    await tab(page, name).click();
    await expect(banner).toBeVisible();
  }
  await openFromMore(page, 'Settings');
  await expect(shown(page, /^Paused$/)).toBeVisible();
  expect(await answered(shop)).toEqual([]);

  await connect(page, 'Reconnect');
  await demo.api.settle();
  await expect(banner).toBeHidden();
  expect(await answered(shop)).toEqual(['good']);
});

test('a stalled import has its banner, and unlinking asks first and can be undone', async ({
  page,
}) => {
  const shop = await demo.api.addShop({ language: 'en' });
  await demo.api.addFault({ target: 'google', path: '/reviews', status: 503 });
  await demo.api.settle('2026-03-10T10:00Z');
  await demo.openAs(page, await addStaff(demo.api, shop, ['reviews']));
  await expect(shown(page, /Ask the shop’s owner to reconnect/)).toBeVisible();
  await expect(button(page, 'Reconnect')).toBeHidden();

  await demo.openAs(page, shop);
  await expect(shown(page, 'Review import has stalled')).toBeVisible();

  await openFromMore(page, 'Google connection');
  await button(page, 'Disconnect from Google').click();
  await button(page, 'Disconnect').click();
  await expect(shown(page, 'Not connected to Google')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await demo.api.clearFaults();
  await connect(page, 'Connect');
  await openFromMore(page, 'Google connection');
  await expect(shown(page, /^Reviews and figures come in/)).toBeVisible();
});
