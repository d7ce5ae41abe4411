import { button, choice, expect, field, ownDemo, shown, tab, test } from '../helpers/browser';
import {
  camille,
  editor,
  FRENCH_REPLY,
  hannah,
  holdRequests,
  mori,
  openDrafted,
  openInbox,
  row,
  sendButton,
} from '../helpers/inbox';

const demo = ownDemo();
const scriptModel = (...texts) => demo.api.control('PUT', '/ai/replies', { texts });
test.afterEach(() => scriptModel());

test('a French review is drafted in French, checked in English and sent in French', async ({
  page,
}) => {
  const shop = await openInbox(demo, page, { backlog: [camille] });
  await row(page, camille).click();
  await expect(button(page, 'Reply language: French')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();

  await button(page, 'Draft reply').click();
  await button(page, 'Translate').click();
  await expect.poll(async () => (await shop.detailOf(camille)).draft.translationLang).toBe('en');
  const { text, translation } = (await shop.detailOf(camille)).draft;
  expect(text).toMatch(/merci/i);
  expect(translation).toMatch(/thank/i);
  await expect(shown(page, translation)).toBeVisible();
  await expect(editor(page)).toHaveValue(text);

  await button(page, 'Send in French').click();
  await button(page, 'Done').click();
  expect(await shop.written()).toEqual([{ externalId: 'camille', comment: text }]);
  await button(page, 'See all reviews').click();
  await expect(row(page, camille)).toContainText('Replied');
});

test('a review is translated into the display language, whatever language was kept', async ({
  page,
}) => {
  const shop = await openDrafted(demo, page, camille, { displayLanguage: 'ja' });
  await expect.poll(async () => (await shop.detailOf(camille)).translationLang).toBe('en');
  await expect(shown(page, (await shop.detailOf(camille)).translation)).toBeVisible();

  await button(page, 'Translate the review: English').click();
  const answer = page.waitForResponse('**/translate');
  await choice(page, 'Spanish').click();
  await expect(shown(page, (await (await answer).json()).text)).toBeVisible();
  expect((await shop.detailOf(camille)).translationLang).toBe('en');
});

test('a complaint shows its flag and the reason', async ({ page }) => {
  const shop = await openDrafted(demo, page, mori);
  const flag = page.getByRole('alert').filter({ hasText: 'Likely complaint' });
  await expect(flag).toContainText((await shop.detailOf(mori)).complaintReason);
});

test('the reply language is chosen from a searchable list, before or after drafting', async ({
  page,
}) => {
  await openInbox(demo, page, { backlog: [camille] });
  await row(page, camille).click();
  await button(page, 'Reply language: French').click();
  await page.getByRole('searchbox').fill('kor');
  await choice(page, 'Korean').click();
  await button(page, 'Draft reply').click();
  await expect(editor(page)).toHaveValue(/감사/);

  await button(page, 'Reply language: Korean').click();
  await choice(page, 'German').click();
  await expect(editor(page)).toHaveValue(/dank/i);
  await button(page, 'Undo').click();
  await expect(button(page, 'Send in Korean')).toBeEnabled();
});

test('rewrites and instructions change the draft, and each can be undone', async ({ page }) => {
  const { drafted } = await openDrafted(demo, page);
  await button(page, 'Shorter').click();
  await expect(button(page, 'Undo')).toBeEnabled();
  const shorter = await editor(page).inputValue();
  expect(shorter.length).toBeLessThan(drafted.text.length);

  await button(page, 'Tell the AI').click();
  await field(page, 'What should the reply say?').fill('Say the terrace opens in May');
  await button(page, 'Work it in').click();
  await expect(editor(page)).toHaveValue(/terrasse/);

  await button(page, 'Undo').click();
  await expect(editor(page)).toHaveValue(shorter);
  await button(page, 'Undo').click();
  await expect(editor(page)).toHaveValue(drafted.text);
});

test('while the AI writes nothing can be typed or sent, and Stop brings the text back', async ({
  page,
}) => {
  const { drafted } = await openDrafted(demo, page);
  await holdRequests(page, /\/draft$/);
  await button(page, 'Warmer').click();
  await expect(editor(page)).not.toBeEditable();
  await expect(sendButton(page)).toBeDisabled();
  await button(page, 'Stop').click();
  await expect(editor(page)).toHaveValue(drafted.text);
  await expect(editor(page)).toBeEditable();
});

test('a draft that fails its checks leaves the text alone and offers a retry', async ({ page }) => {
  const { drafted } = await openDrafted(demo, page);
  await scriptModel('Bonjour [Customer Name], merci beaucoup pour votre visite chez nous.');
  await button(page, 'Draft reply').click();
  await expect(shown(page, /The AI’s text was not used/)).toBeVisible();
  await expect(editor(page)).toHaveValue(drafted.text);
  await scriptModel(FRENCH_REPLY);
  await button(page, 'Try again').click();
  await expect(editor(page)).toHaveValue(FRENCH_REPLY);
});

test('a late draft lands in its own review, not in the one on screen', async ({ page }) => {
  const shop = await openInbox(demo, page, { backlog: [camille], arrived: [hannah] });
  const release = await holdRequests(page, /\/draft$/);
  await row(page, camille).click();
  await button(page, 'Draft reply').click();
  await button(page, 'Skip').click();
  await editor(page).fill('Thank you so much, Hannah!');
  release();

  await expect.poll(async () => (await shop.detailOf(camille)).draft?.lang).toBe('fr');
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await expect(editor(page)).toHaveValue('Thank you so much, Hannah!');
});

test('a translation shows as outdated after an edit, until it is made again', async ({ page }) => {
  await openDrafted(demo, page);
  await button(page, 'Translate').click();
  await expect(shown(page, 'English, for checking. This is not sent.')).toBeVisible();
  await editor(page).fill(FRENCH_REPLY);
  await expect(shown(page, /^Outdated/)).toBeVisible();
  await button(page, 'Translate').click();
  await expect(shown(page, /^Outdated/)).toBeHidden();
});

test('keywords are marked and counted, and the counter leads to Reply settings', async ({
  page,
}) => {
  await openDrafted(demo, page, camille, { keywords: ['gyozas maison'] });
  await editor(page).fill('Merci ! Nos gyozas maison vous attendent.');
  await expect(page.getByTestId('keyword-mark')).toHaveText(['gyozas maison']);
  await button(page, 'Keywords 1 of 1 · Medium').click();
  await expect(tab(page, /^Repl/)).toHaveAttribute('aria-selected', 'true');
});

test('a near copy of a recent reply comes with a hint, which an edit ends', async ({ page }) => {
  await scriptModel(FRENCH_REPLY);
  await openDrafted(demo, page, camille, { backlog: [{ ...hannah, reply: FRENCH_REPLY }] });
  await expect(shown(page, /very like one of your recent replies/)).toBeVisible();
  await editor(page).fill('Ravis que le bouillon vous ait plu, Camille.');
  await expect(shown(page, /very like one of your recent replies/)).toBeHidden();
});
