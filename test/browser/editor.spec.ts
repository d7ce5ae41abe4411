import { expect, field, ownDemo, shown, tab, test } from '../helpers/browser';

const demo = ownDemo();

const editor = page => field(page, 'Your reply');
const marks = page => page.getByTestId('keyword-mark');
const caret = page => editor(page).evaluate(input => input.selectionStart);

test.beforeEach(async ({ page }) => {
  const shop = await demo.api.addShop({
    name: 'ギョーザ本舗',
    displayLanguage: 'en',
    keywords: [{ text: 'ギョーザ', spellings: [{ lang: 'fr', text: 'gyozas maison' }] }],
    reviews: [{ externalId: 'a', stars: 5, comment: 'とても美味しかったです。' }],
  });
  await demo.api.settle();
  await demo.openAs(page, shop);
  await tab(page, 'Reviews').click();
  await page.getByTestId('review-row').click();
  await editor(page).fill('ギョーザ本舗のギョーザ');
  await expect(marks(page)).toHaveCount(1);
});

test('marks and counts keywords as they are typed, and lets too many be sent', async ({ page }) => {
  await expect(shown(page, 'Keywords 1 of 1 · Medium')).toBeVisible();
  await editor(page).pressSequentially('（Gyozas Maison）をどうぞ。');
  await expect(marks(page)).toHaveText(['ギョーザ', 'Gyozas Maison']);
  await expect(shown(page, 'Keywords 2 of 1 · Medium')).toBeVisible();
  await expect(shown(page, 'You can still send it')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Send/ })).toBeEnabled();
});

test('keeps one composition going in mid-text while marks come and go', async ({ page }) => {
  await editor(page).fill('当店のです。');
  const events = await editor(page).evaluateHandle(input => {
    const seen = [];
    for (const type of ['compositionstart', 'compositionend'])
      input.addEventListener(type, () => seen.push(type));
    input.setSelectionRange(3, 3);
    return seen;
  });
  const keyboard = await page.context().newCDPSession(page);

  for (const [text, marked] of [
    ['ｇ', []],
    ['ぎょー', []],
    ['ぎょーざ', ['ぎょーざ']],
    ['餃子', []],
    ['ギョーザ', ['ギョーザ']],
  ]) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(editor(page)).toHaveValue(`当店の${text}です。`);
    await expect(marks(page)).toHaveText(marked);
  }
  // The answer to a save must not end the composition either.
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await keyboard.send('Input.insertText', { text: 'ギョーザ' });

  await expect(editor(page)).toHaveValue('当店のギョーザです。');
  expect(await events.jsonValue()).toEqual(['compositionstart', 'compositionend']);
  expect(await caret(page)).toBe(7);
});

test('grows with wrapped text, and keeps each mark under its own letters', async ({ page }) => {
  const text = [
    'Merci beaucoup ! Nous sommes ravis que nos gyozas maison vous aient plu,     vraiment. 🍜',
    '',
    `${'a'.repeat(70)} gyozas maison, gyozas maison, gyozas maison, gyozas maison.`,
    'ご来店ありがとうございます。「ギョーザ」、（ｷﾞｮｰｻﾞ）は毎朝ひとつずつ包むぎょーざです。'.repeat(
      2,
    ),
    '',
  ].join('\n');
  const expected = [...text.matchAll(/gyozas maison|ギョーザ|ｷﾞｮｰｻﾞ|ぎょーざ/g)].map(
    ({ 0: keyword, index }) => [index, index + keyword.length],
  );
  await editor(page).fill(text);

  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 1400 });
    await expect.poll(() => marks(page).evaluateAll(offsetsAtEdges)).toEqual(expected);
    expect(await editor(page).evaluate(input => input.scrollHeight - input.clientHeight)).toBe(0);
  }
});

/** Where in the input a tap just inside each end of a mark would put the caret. */
function offsetsAtEdges(elements) {
  const offsetAt = (x, line) => document.caretPositionFromPoint(x, line.y + line.height / 2).offset;
  return elements.map(mark => {
    const lines = [...mark.getClientRects()];
    return [offsetAt(lines[0].left + 1, lines[0]), offsetAt(lines.at(-1).right - 1, lines.at(-1))];
  });
}
