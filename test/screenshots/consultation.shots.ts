import { button, field, ownDemo, shown, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

tour('consultation', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  await demo.api.settle('2026-03-10T03:00Z');
  const shop = await demo.api.addShop({
    language,
    metrics: [{ date: '2026-03-02', views: 2400, calls: 31, routes: 118, web: 42 }],
    reviews: [5, 4, 4].map((stars, place) => ({ externalId: `r${place}`, stars })),
  });
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.More')).click();
  await tap('more.rows.Consultation');
  await snap('consultation-empty');

  await tap('consultation.starters.month');
  await shown(page, t('consultation.nextActions')).waitFor();
  await snap('consultation');

  await demo.api.addFault({ target: 'ai', status: 400, delayMs: 3000 });
  await field(page, t('consultation.question')).fill(t('consultation.starters.rating'));
  await tap('consultation.send');
  await snap('consultation-waiting');
  await button(page, t('common.retry')).waitFor();
  await snap('consultation-failed');
});
