import { expect, test } from 'vitest';
import { namesShop } from './names-shop';

test.each([
  ['Menya Tsubaki', 'Try **MENYA  TSUBAKI**.', true],
  ['Menya Tsubaki', 'おすすめはＭｅｎｙａ　Ｔｓｕｂａｋｉです', true],
  ['麺屋椿', '1. 麺屋 椿（烏丸御池）', true],
  ['麺屋 椿', '麺屋椿が人気です', true],
  ['麺屋椿', '出典 https://example.com/a、麺屋椿', true],
  ['Café Sol', 'El café Soledad es muy popular.', false],
  ['Suzuya', '[Harbour House](https://example.com/near/suzuya)', false],
  ['', 'Harbour House', false],
])('%s in "%s": %s', (name, answer, expected) => {
  expect(namesShop(answer, [name])).toBe(expected);
});
