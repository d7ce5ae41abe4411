import { DAY, HOUR } from '@shopbell/shared/durations';
import { button, ownDemo, shown } from '../helpers/browser';
import { addInbox, camille, hannah, mori } from '../helpers/inbox';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

/** Hours after a recent 09:00 in Tokyo. */
const atHour = (hours: number) =>
  demo.api.settle(new Date((Math.floor(Date.now() / DAY) - 3) * DAY + hours * HOUR));

tour('notifications', async ({ page, snap, t, language }) => {
  await atHour(0);
  const shop = await addInbox(demo, { displayLanguage: language });
  await demo.openAs(page, shop);
  await page.evaluate(() => sessionStorage.setItem('tray', 'blocked'));
  await button(page, t('notifications.title')).click();
  await shown(page, t('notifications.empty.title')).waitFor();
  await snap('notifications-empty-and-blocked');
  await page.evaluate(() => sessionStorage.clear());
  await button(page, t('common.back')).click();

  await shop.changeAtGoogle(hannah);
  await atHour(1);
  await shop.changeAtGoogle(camille, mori);
  await atHour(17);
  await atHour(24);
  await atHour(49);
  await shop.changeAtGoogle({ externalId: 'one-star', stars: 1 });
  await atHour(50);
  await shop.owner.send('POST', '/notifications/seen');
  await demo.api.changeGoogle(shop.shopId, { revoked: true });
  await atHour(51);

  const bell = button(page, t('notifications.bellWithNew', { unseen: 1 }));
  await bell.waitFor();
  await snap('notifications-bell');
  await bell.click();
  await page.getByTestId('notification-row').nth(3).waitFor();
  await snap('notifications');
});
