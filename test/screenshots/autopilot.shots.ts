import { button, ownDemo, shown, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const reviews = [
  {
    stars: 5,
    author: 'Camille Laurent',
    comment: 'Un bouillon délicieux et un accueil chaleureux.',
  },
  { stars: 4, author: '田中 美咲', comment: 'スープがとても美味しかったです。また伺います。' },
  { stars: 3, author: 'Tom Baker' },
  { stars: 5, author: '佐藤 健', comment: '美味しいけど髪の毛が入っていた' },
].map((review, place) => ({ externalId: `r${place}`, ...review }));

tour('autopilot and the link', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  const openTab = name => tab(page, t(`common.tabs.${name}`)).click();
  const shop = await demo.api.addShop({ language, reviews: [{ externalId: 'old', stars: 5 }] });
  async function changeGoogle(changes) {
    await demo.api.changeGoogle(shop.shopId, changes);
    await demo.api.settle();
    await page.reload();
  }
  async function open(row) {
    await openTab('More');
    await tap(`more.rows.${row}`);
  }

  await demo.openAs(page, shop);
  await open('GoogleLink');
  await snap('link');
  await tap('common.back');
  await open('Settings');
  await snap('autopilot-off', { whole: true });
  await tap('autopilot.history.title');
  await snap('autopilot-history-empty');
  await tap('common.back');
  await page.getByRole('switch', { name: t('autopilot.backfill.label') }).click();
  await page.getByRole('switch', { name: t('autopilot.enabled.label') }).click();
  await snap('autopilot-consent');
  await tap('autopilot.consent.confirm');
  await shown(page, t('autopilot.status.states.running')).waitFor();

  await changeGoogle({ reviews });
  await open('Settings');
  await snap('autopilot', { whole: true });
  await tap('autopilot.history.title');
  await snap('autopilot-history');

  await changeGoogle({ revoked: true });
  await button(page, t('link.reconnect')).waitFor();
  await snap('link-broken-home');
  await openTab('Reviews');
  await snap('link-broken-reviews');
  await open('Settings');
  await snap('autopilot-paused', { whole: true });
  await tap('common.back');
  await tap('more.rows.GoogleLink');
  await snap('link-broken');
  await tap('link.unlink.action');
  await snap('link-unlink');
});
