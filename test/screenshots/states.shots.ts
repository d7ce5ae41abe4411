import { button, choice, field, ownDemo, shown, tab } from '../helpers/browser';
import { addInbox, camille, holdRequests, row } from '../helpers/inbox';
import { tour } from '../helpers/screenshots';

const demo = ownDemo({ seeded: true });

tour('loading, failed, not permitted, empty and offline', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  const openTab = name => tab(page, t(`common.tabs.${name}`)).click();
  async function snapAt(key, name) {
    await shown(page, t(key)).first().waitFor();
    await snap(name);
  }
  const shop = await addInbox(demo, { arrived: [camille], displayLanguage: language });

  await demo.api.addFault({ target: 'api', path: '/reviews$', status: 500 });
  const release = await holdRequests(page, /\/reviews\?/);
  await demo.openAs(page, shop);
  await openTab('Reviews');
  await snap('state-loading');
  release();
  await snapAt('common.couldNotLoad', 'state-failed');
  await demo.api.clearFaults();
  await tap('common.retry');

  await demo.api.addFault({ target: 'api', path: '/posts$', status: 403 });
  await openTab('Posts');
  await snapAt('common.notPermitted', 'state-not-permitted');

  await openTab('Reviews');
  await choice(page, t('reviews.filters.flagged')).click();
  await snapAt('reviews.empty.flagged.title', 'reviews-none-flagged');
  await tap('reviews.empty.showAll');
  await tap('reviews.search.open');
  await page.getByLabel(t('reviews.search.words')).fill('sushi');
  await snapAt('reviews.empty.search.title', 'reviews-none-found');
  await tap('reviews.search.close');

  await row(page, camille).click();
  await field(page, t('reply.editor.label')).waitFor();
  await page.context().setOffline(true);
  await field(page, t('reply.editor.label')).pressSequentially(' Merci !');
  await snapAt('reply.editor.status.onDevice', 'offline-reply');
  await tap('common.back');
  await snap('offline-reviews');
  await openTab('More');
  await tap('more.rows.Surveys');
  await snapAt('common.offline.nothingSaved', 'offline-nothing-saved');
});
