import { testLogins } from '../../dev/stand-in/test-logins';
import { button, expect, field, ownDemo, shown, tab } from '../helpers/browser';
import {
  addInbox,
  camille,
  daysAgo,
  FRENCH_REPLY,
  hannah,
  holdRequests,
  mori,
  row,
  rows,
} from '../helpers/inbox';
import { tour } from '../helpers/screenshots';

const demo = ownDemo({ seeded: true });

function controls(page, t) {
  const sendLabels = [t('reply.send.action', { language: '.+' }), t('reply.send.brief')];
  const send = button(page, new RegExp(`^(${sendLabels.join('|')})$`));
  return {
    send,
    sendReady: () => expect(send).toBeEnabled(),
    editor: field(page, t('reply.editor.label')),
    tap: key => button(page, t(key)).click(),
    see: key => shown(page, t(key)).first().waitFor(),
  };
}

tour('the reviews of the Kyoto shop', async ({ page, snap, t }) => {
  const { tap, sendReady } = controls(page, t);
  const translated = () => expect(shown(page, t('reply.translation.loading'))).toHaveCount(0);
  await demo.openAs(page, testLogins.kyoto);
  await tab(page, t('common.tabs.Reviews')).click();
  await row(page, camille).waitFor();
  await snap('reviews');

  await row(page, camille).click();
  await sendReady();
  await tap('reply.translation.action');
  await translated();
  await snap('reply', { whole: true });
  await tap('reply.instruction.open');
  await snap('reply-instruction');
  await tap('common.close');
  await page.getByRole('button', { name: t('reply.language') }).click();
  await snap('reply-language');
  await tap('common.close');
  await tap('common.back');
  await row(page, mori).click();
  await sendReady();
  await translated();
  await snap('reply-complaint');
  await tap('common.back');

  await page.getByRole('radio', { name: t('reviews.filters.all') }).click();
  await tap('reviews.search.open');
  await page.getByRole('radio', { name: '3★' }).click();
  const answered = rows(page)
    .filter({ hasText: t('reviews.states.sent') })
    .first();
  await answered.waitFor();
  await snap('reviews-search');
  await answered.click();
  await button(page, t('reply.published.edit')).waitFor();
  await snap('reply-published');
});

tour('a reply that meets every obstacle', async ({ page, snap, t, language }) => {
  const { tap, see, send, sendReady, editor } = controls(page, t);
  const backlog = [{ ...hannah, createdAt: daysAgo(90) }, camille];
  const shop = await addInbox(demo, { backlog, displayLanguage: language });
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.Reviews')).click();
  await row(page, camille).click();
  await editor.waitFor();
  await snap('reply-undrafted');

  const release = await holdRequests(page, /\/draft$/);
  await tap('reply.ai.draft');
  await snap('reply-writing');
  await tap('reply.ai.stop');
  await editor.fill('ご来店ありがとうございました。またお待ちしております。');
  await shop.editElsewhere(camille, FRENCH_REPLY);
  release();
  await see('reply.conflict.title');
  await snap('reply-conflict', { whole: true });
  await tap('reply.conflict.keepMine');
  await button(page, t('reply.otherLanguage.keep', { language: t('languages.ja') })).waitFor();
  await snap('reply-other-language', { whole: true });

  await editor.fill(FRENCH_REPLY);
  await shop.changeAtGoogle({ ...camille, stars: 5, replyModeration: 'rejected' });
  await send.click();
  await see('reply.changed.title');
  await snap('reply-review-changed', { whole: true });
  await tap('reply.changed.read');
  await demo.api.addFault({ target: 'google', method: 'PUT', status: 503 });
  await send.click();
  await see('reply.send.failures.google_unavailable');
  await snap('reply-failed');
  await demo.api.clearFaults();
  await tap('reply.send.again');
  await see('reply.rejection.title');
  await sendReady();
  await snap('reply-rejected', { whole: true });

  await shop.changeAtGoogle({ externalId: 'camille', reply: null, replyModeration: 'approved' });
  await send.click();
  await see('reply.queue.end.waiting.title');
  await snap('reply-all-answered');
});

tour('a shop without reviews', async ({ page, snap, t }) => {
  await demo.openAs(page, await addInbox(demo, {}));
  await tab(page, t('common.tabs.Reviews')).click();
  await shown(page, t('reviews.empty.all.title')).waitFor();
  await snap('reviews-none');
});
