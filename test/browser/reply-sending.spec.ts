import { button, choice, expect, ownDemo, shown, test } from '../helpers/browser';
import {
  camille,
  daysAgo,
  editor,
  FRENCH_REPLY,
  hannah,
  mori,
  openDrafted,
  openInbox,
  row,
  sendButton,
} from '../helpers/inbox';

const demo = ownDemo();
const textsAtGoogle = async shop => (await shop.written()).map(write => write.comment);
const expectQueueEnd = page => expect(button(page, 'Done')).toBeVisible();

test.describe('the queue', () => {
  test('Send moves on, and the end offers what was skipped and the older backlog', async ({
    page,
  }) => {
    const shop = await openInbox(demo, page, {
      backlog: [{ ...mori, createdAt: daysAgo(90) }],
      arrived: [hannah, camille],
    });
    await row(page, camille).click();
    await expect(shown(page, /^1 of 2$/)).toBeVisible();
    await button(page, 'Send in French').click();
    await expect(shown(page, /^2 of 2$/)).toBeVisible();
    await button(page, 'Skip').click();

    await button(page, 'Go back to the skipped one').click();
    await button(page, 'Send in English').click();
    await expect(shown(page, 'All answered')).toBeVisible();
    await button(page, 'Answer 1 older review').click();
    await expect(button(page, 'Reply language: Japanese')).toBeVisible();
    expect((await shop.written()).map(write => write.externalId)).toEqual(['camille', 'hannah']);
  });

  test('the next backlog review is drafted while this one is open', async ({ page }) => {
    const shop = await openInbox(demo, page, { backlog: [hannah, camille] });
    await row(page, camille).click();
    await expect.poll(async () => (await shop.detailOf(hannah)).hasDraft).toBe(true);
    await expect(editor(page)).toHaveValue('');
    await button(page, 'Skip').click();
    await expect(editor(page)).toHaveValue(/Hannah/);
  });

  test('repeated taps make one send, and never send the next review’s draft', async ({ page }) => {
    const shop = await openInbox(demo, page, { arrived: [hannah, camille] });
    const sends = [];
    page.on('request', request => request.url().endsWith('/send') && sends.push(request));
    await row(page, camille).click();
    await expect(sendButton(page)).toBeEnabled();

    await sendButton(page).evaluate(send => {
      const tapNextAtOnce = new MutationObserver(() => {
        const next = document.querySelector('[aria-label="Send in English"]');
        if (!next) return;
        tapNextAtOnce.disconnect();
        next.click();
      });
      tapNextAtOnce.observe(document.body, { childList: true, subtree: true });
      send.click();
      send.click();
    });
    await expect(button(page, 'Send in English')).toBeEnabled();
    expect(sends).toHaveLength(1);
    expect(await shop.written()).toMatchObject([{ externalId: 'camille' }]);
  });
});

test.describe('before Send', () => {
  test('text past 4,096 bytes is kept whole and cannot be sent', async ({ page }) => {
    const shop = await openDrafted(demo, page, mori);
    await expect(sendButton(page)).toBeEnabled();
    await editor(page).fill('あ'.repeat(1366));
    await expect(shown(page, '4,098 of 4,096 bytes')).toBeVisible();
    await expect(sendButton(page)).toBeDisabled();
    await editor(page).press('Backspace');
    await sendButton(page).click();
    await expectQueueEnd(page);
    expect(await textsAtGoogle(shop)).toEqual(['あ'.repeat(1365)]);
  });

  test('text in another language is pointed out, however soon Send is tapped', async ({ page }) => {
    const english = 'Thank you very much for coming, and we hope to see you again soon.';
    const shop = await openDrafted(demo, page);
    await editor(page).fill(english);
    await sendButton(page).click();
    await expect(shown(page, 'Send it in English?')).toBeVisible();
    expect(await shop.written()).toEqual([]);
    await button(page, 'Send as it is').click();
    await expectQueueEnd(page);
    expect(await textsAtGoogle(shop)).toEqual([english]);
  });

  test('a review that changes in the background has to be read again', async ({ page }) => {
    const shop = await openDrafted(demo, page);
    await editor(page).fill(FRENCH_REPLY);
    await shop.changeAtGoogle({ ...camille, stars: 1 });
    await demo.api.settle();
    await expect(shown(page, /^Before \(4 stars\)/)).toBeVisible({ timeout: 40_000 });
    await expect(sendButton(page)).toBeDisabled();
  });
});

test.describe('a send that is stopped', () => {
  test('by a failing Google keeps the draft and offers a retry', async ({ page }) => {
    const shop = await openDrafted(demo, page);
    await demo.api.addFault({ target: 'google', method: 'PUT', status: 503 });
    await editor(page).fill(FRENCH_REPLY);
    await sendButton(page).click();
    await expect(shown(page, /Google couldn’t be reached/)).toBeVisible();
    await button(page, 'Back').click();
    await row(page, camille).filter({ hasText: 'Not sent' }).click();

    await demo.api.clearFaults();
    await button(page, 'Send again').click();
    await expectQueueEnd(page);
    expect(await textsAtGoogle(shop)).toEqual([FRENCH_REPLY]);
  });

  test('by a changed review shows both versions', async ({ page }) => {
    const shop = await openDrafted(demo, page);
    await editor(page).fill(FRENCH_REPLY);
    await shop.changeAtGoogle({ ...camille, comment: 'Finalement, le bouillon était trop salé.' });
    await sendButton(page).click();
    await expect(shown(page, `Before (4 stars): ${camille.comment}`)).toBeVisible();
    await expect(shown(page, /^Finalement/)).toBeVisible();
    expect(await shop.written()).toEqual([]);

    await button(page, 'I’ve read the new version').click();
    await sendButton(page).click();
    await expectQueueEnd(page);
    expect(await textsAtGoogle(shop)).toEqual([FRENCH_REPLY]);
  });

  test('by another reply shows that reply, and the draft beside it', async ({ page }) => {
    const shop = await openDrafted(demo, page);
    await shop.changeAtGoogle({ externalId: 'camille', reply: 'Merci de la part du chef.' });
    await sendButton(page).click();
    await expect(shown(page, /already has another reply/)).toBeVisible();
    await expect(shown(page, 'Merci de la part du chef.')).toBeVisible();
    await expect(shown(page, shop.drafted.text)).toBeVisible();
    expect(await shop.written()).toEqual([]);
  });

  test('by a deleted review says so', async ({ page }) => {
    const shop = await openDrafted(demo, page);
    await shop.changeAtGoogle({ externalId: 'camille', deleted: true });
    await sendButton(page).click();
    await expect(shown(page, /was removed from Google/)).toBeVisible();
    await expect(sendButton(page)).toBeDisabled();
  });
});

test.describe('a reply at Google', () => {
  test('that is rejected shows the reason, and can be rewritten', async ({ page }) => {
    const rejected = { ...camille, replyModeration: 'rejected', replyViolation: 'PERSONAL_INFO' };
    const { drafted } = await openDrafted(demo, page, rejected);
    await sendButton(page).click();
    await expect(shown(page, 'It contains personal information.')).toBeVisible();
    await button(page, 'Rewrite it').click();
    await expect(button(page, 'Undo')).toBeEnabled();
    await expect(editor(page)).not.toHaveValue(drafted.text);
  });

  async function openAnswered(page) {
    const shop = await openInbox(demo, page, { backlog: [{ ...camille, reply: 'Merci !' }] });
    await choice(page, 'All 1').click();
    await row(page, camille).click();
    await expect(shown(page, /^Written on Google/)).toBeVisible();
    return shop;
  }

  test('can be edited, and deleted after a question', async ({ page }) => {
    const shop = await openAnswered(page);
    await button(page, 'Edit reply').click();
    await expect(editor(page)).toHaveValue('Merci !');
    await editor(page).fill(FRENCH_REPLY);
    await button(page, 'Update reply').click();
    await expect(shown(page, /^Sent by you/)).toBeVisible();
    expect(await textsAtGoogle(shop)).toEqual([FRENCH_REPLY]);

    await button(page, 'Delete').click();
    await button(page, 'Delete reply').click();
    await expect(sendButton(page)).toBeVisible();
    expect((await shop.detailOf(camille)).replyText).toBeNull();
  });

  test('that someone changed there is not written over', async ({ page }) => {
    const shop = await openAnswered(page);
    await button(page, 'Edit reply').click();
    await editor(page).fill(FRENCH_REPLY);
    await shop.changeAtGoogle({ externalId: 'camille', reply: 'Merci de la part du chef.' });
    await button(page, 'Update reply').click();
    await expect(shown(page, 'Merci de la part du chef.')).toBeVisible();
    await button(page, 'Go on with this draft').click();
    await expect(editor(page)).toHaveValue(FRENCH_REPLY);
    expect(await shop.written()).toEqual([]);
  });
});
