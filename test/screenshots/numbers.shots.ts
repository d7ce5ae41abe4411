import { testLogins } from '../../dev/stand-in/test-logins';
import { button, choice, field, ownDemo, shown, tab } from '../helpers/browser';
import { addFigureShop } from '../helpers/figure-shops';
import { rows } from '../helpers/inbox';
import { tour } from '../helpers/screenshots';

const seeded = ownDemo({ seeded: true });
// These shops move the clock, which the seeded ones must not feel.
const dated = ownDemo();

tour('Home, analytics and the simulation', async ({ page, snap, t }) => {
  const whole = name => snap(name, { whole: true });
  await seeded.openAs(page, testLogins.kyoto);
  await page.getByRole('heading', { name: t('home.goal.title') }).waitFor();
  await whole('home');

  await page
    .getByRole('button', { name: t('home.tiles.routes') })
    .first()
    .click();
  await button(page, t('simulation.open')).waitFor();
  await page.getByRole('img').first().click();
  await whole('analytics');
  await choice(page, t('analytics.subjects.views')).click();
  for (const count of [3, 12]) {
    await choice(page, t('analytics.range.short', { count })).click();
    await page
      .getByRole('img', { name: t(`analytics.chart.by.${count === 3 ? 'week' : 'month'}`) })
      .waitFor();
    await snap(`analytics-${count}-months`);
  }

  await button(page, t('simulation.open')).click();
  await field(page, t('simulation.target.label')).fill('300000');
  await field(page, t('simulation.averageSpend')).fill('1350');
  await whole('simulation');
  await field(page, t('simulation.conversion')).fill('130');
  await shown(page, t('simulation.correctInputs')).waitFor();
  await snap('simulation-refused');
  await button(page, t('common.back')).click();

  await choice(page, t('analytics.subjects.reviews')).click();
  await shown(page, t('analytics.replies.title')).waitFor();
  await whole('analytics-reviews');
  await page.getByRole('button', { name: t('common.stars', { count: 3 }) }).click();
  await rows(page).first().waitFor();
  await snap('analytics-review-selection');
});

tour('figures at their extremes', async ({ page, snap, t }) => {
  for (const kind of ['new', 'first-of-month', 'huge'] as const) {
    await dated.openAs(page, await addFigureShop(dated.api, kind));
    await page.getByRole('heading', { name: t('home.goal.title') }).waitFor();
    await snap(`home-${kind}`, { whole: true });
    await tab(page, t('common.tabs.Analytics')).click();
    await button(page, t('simulation.open')).waitFor();
    await snap(`analytics-${kind}`, { whole: true });
    await button(page, t('simulation.open')).click();
    await snap(`simulation-${kind}`, { whole: true });
  }
});

tour('a reached goal and a failed refresh', async ({ page, snap, t }) => {
  const shop = await addFigureShop(dated.api, 'full');
  await dated.api.changeGoogle(shop.shopId, { reviews: [{ externalId: 'new', stars: 5 }] });
  await dated.api.settle();
  await dated.api.addFault({ target: 'api', path: 'metrics/refresh' });
  await dated.openAs(page, shop);
  await shown(page, t('analytics.stale.title')).waitFor();
  await button(page, t('common.close')).waitFor();
  await snap('home-goal-reached', { whole: true });
});
