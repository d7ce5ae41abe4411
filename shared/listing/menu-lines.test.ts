import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMenuLines } from './menu-lines';

const yen = { currency: 'JPY', language: 'ja' };
const euros = { currency: 'EUR', language: 'es' };

const read = (text, locale = yen) =>
  readMenuLines(text, locale).lines.map(({ item, problem }) =>
    item ? [item.name, item.price, item.description] : problem.en,
  );

test.each([
  ['醤油ラーメン　９００円', '醤油ラーメン', 900, ''],
  ['Gyoza, ¥1,200, six pieces', 'Gyoza', 1200, 'six pieces'],
  ['Gyoza,"1,200","six pieces, fried"', 'Gyoza', 1200, 'six pieces, fried'],
  ['Gyoza, 1200, 6 pieces', 'Gyoza', 1200, '6 pieces'],
  ['Gyoza;1200;6 pieces', 'Gyoza', 1200, '6 pieces'],
  ['Gyoza\t\t1,200\tsix pieces', 'Gyoza', 1200, 'six pieces'],
  ['・餃子（６個）４５０円（税込）', '餃子（６個）', 450, '（税込）'],
  ['餃子 6個 450', '餃子 6個', 450, ''],
  ['会席、1万2千円、要予約', '会席', 12000, '要予約'],
  ['2. Set 2 - ¥900', 'Set 2', 900, ''],
  ['Course; 12\u00a0500 ¥', 'Course', 12500, ''],
  ['Set 2 ¥ 900', 'Set 2', 900, ''],
  ['"Special" ramen.....900', '"Special" ramen', 900, ''],
])('%s is %s at ¥%i', (line, ...item) => {
  expect(read(line)).toEqual([item]);
});

test.each(['Tortilla, 12,50, ración', 'Tortilla; 12,5 €; ración', 'Tortilla 12,50€ ración'])(
  '%s costs 12.50 euros',
  line => expect(read(line, euros)).toEqual([['Tortilla', 1250, 'ración']]),
);

test.each([
  ['刺身 時価', 'No price'],
  ['Chef’s dish, market price', 'No price'],
  ['900円', 'No name'],
  ['合計\t5,400', 'a total'],
  ['Set 2 1200', 'More than one number'],
  ['並 900円 大 1100円', 'More than one number'],
  ['カット 4000〜6000円', 'More than one number'],
  ['カット ¥4000-6000', 'More than one number'],
  ['Ramen $9', 'JPY'],
  ['Coupon -100円', 'negative'],
  ['Ramen 10,000,001', 'at most'],
  [`${'あ'.repeat(101)} 900`, '100 characters'],
])('%s is refused', (line, words) => {
  expect(read(line)).toEqual([expect.stringContaining(words)]);
});

test('a spreadsheet’s header names the columns, and blank rows are skipped', () => {
  const pasted =
    '\r\nNo.\t商品名\t説明\t価格\r\n1\t餃子\t"6個\n焼き"\t450\r\n\t\t\t\r\n2\t\t\t900\r\n';
  expect(read(pasted)).toEqual([['餃子', 450, '6個 焼き'], expect.stringContaining('No name')]);
});

test('under a header of commas, a comma in a price still divides nothing', () => {
  expect(read('Name,Cost,Price\nTea,100,400\nGyoza, six, ¥1,200')).toEqual([
    ['Tea', 400, ''],
    ['Gyoza, six', 1200, ''],
  ]);
});

test('a line reads the same whatever stands before it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), before => {
      expect(read(`${before}\nGyoza, ¥1,200`).at(-1)).toEqual(['Gyoza', 1200, '']);
    }),
  );
});
