import { i18n } from '../i18n';
import { createFormats, signed } from './format';

const formatsIn = language => createFormats(language, 'Asia/Tokyo', i18n.getFixedT(language));
const plainSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['en', 950, '950'],
  ['en', 1500, '1.5K'],
  ['en', 999_999, '1M'],
  ['ja', 5000, '5,000'],
  ['ja', 25_000, '2.5万'],
  ['ja', 583_335_000, '5.83億'],
  ['es', 25_000, '25 mil'],
  ['es', 2_500_000_000, '2500 M'],
])('in %s, %d is shortened to %s', (language, value, text) => {
  expect(plainSpaces(formatsIn(language).compact(value))).toBe(text);
});

test.each([
  ['en', 3698, 'JPY', '¥3,698'],
  ['en', 2000, 'USD', '$20'],
  ['en', 1205, 'KWD', 'KWD 1.205'],
  ['es', 1250, 'EUR', '12,50 €'],
])('in %s, %d minor units of %s are %s', (language, amount, currency, text) => {
  expect(plainSpaces(formatsIn(language).money(amount, currency))).toBe(text);
});

test('only a change that is not zero has a sign', () => {
  expect([12, 0, -3].map(change => signed(change, String))).toEqual(['+12', '0', '−3']);
});
