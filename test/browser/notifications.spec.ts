import { button, expect, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { addInbox, camille, editor, hannah, row } from '../helpers/inbox';
import { expectNoOverflow } from '../helpers/overflow';

const demo = ownDemo();

const inTokyo = (time: string) => demo.api.settle(`2026-03-10T${time}+09:00`);
const entries = page => page.getByTestId('notification-row').filter({ visible: true });
const banners = page =>
  page.getByRole('region', { name: 'Notification tray' }).getByRole('article');

test('a review that arrives at 02:00 is notified at 09:00', async ({ page }) => {
  await inTokyo('02:00');
  const shop = await addInbox(demo, { arrived: [hannah] });
  await inTokyo('08:59');
  await demo.openAs(page, shop);
  await button(page, 'Notifications').click();
  await expect(shown(page, 'All quiet')).toBeVisible();
  await button(page, 'Back').click();

  await inTokyo('09:00');
  await button(page, 'Notifications, 1 new').click();
  await expect(entries(page)).toHaveText([/1 review arrived overnight/]);
  await expectNoOverflow(page);

  await entries(page).click();
  await expect(shown(page, hannah.comment)).toBeVisible();
  await button(page, 'Back').click();
  await expect(entries(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a banner opens its subject in its own shop, from a cold start too, until logout', async ({
  page,
}) => {
  // The preview draws the tray beside the phone.
  await page.setViewportSize({ width: 1000, height: 900 });
  await inTokyo('12:00');
  const kissa = await addInbox(demo, { name: 'Kissa Hinata' });
  await inTokyo('12:01');
  const suzuya = await addInbox(demo, { name: 'Suzuya', ownerId: kissa.userId });
  const arrive = (shop, review) => shop.changeAtGoogle(review).then(() => demo.api.settle());
  const app = page.locator('#app');
  await demo.openAs(page, suzuya);
  await expect(shown(app, 'Suzuya')).toBeVisible();

  await arrive(kissa, hannah);
  await expect(banners(page)).toHaveText([/Kissa Hinata.*new 5-star review/]);
  await button(page, 'Tap').click();
  await expect(shown(page, hannah.comment)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(app, 'Kissa Hinata')).toBeVisible();

  await arrive(suzuya, camille);
  await button(page, 'Tap with the app closed').click();
  await expect(editor(page)).toHaveValue((await suzuya.detailOf(camille)).draft.text);
  await button(page, 'Back').click();
  await expect(shown(app, 'Suzuya')).toBeVisible();
  await expect(button(page, 'Notifications')).toBeVisible();

  await tab(page, 'Reviews').click();
  await expect(row(page, camille)).toBeVisible();
  await arrive(suzuya, hannah);
  await expect(row(page, hannah)).toBeVisible();

  await button(page, 'Ring a test notification').click();
  await expect(banners(page)).toHaveCount(3);
  await openFromMore(page, 'Log out');
  await page.getByRole('dialog').getByRole('button', { name: 'Log out' }).click();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect(banners(page)).toHaveCount(0);
});
