import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { displayLanguages } from '../languages';
import { minorDigits, toMajorUnits } from './currency';
import { parseMoney, parsePercent } from './typed-amounts';

const outcome = parsed => (parsed.ok ? parsed.value : parsed.problem.en);
const money = (typed, currency = 'JPY', language = 'ja') =>
  outcome(parseMoney(typed, { currency, language, max: 1_000_000_000 }));

describe('money', () => {
  // prettier-ignore
  test.each([
    '１，２００円', '¥1,200', ' 1200 ', '￥１２００', '1,200 yen', 'JPY 1200', '1.200', '1 200',
    '１、２００', '¥1,200-', '\\1,200', '\u200e1200\n', '1千200円', '1200.00', 1200,
  ])('%j is 1200 yen in every language', typed => {
    expect(displayLanguages.map(language => money(typed, 'JPY', language))).toEqual([
      1200, 1200, 1200,
    ]);
  });

  test.each([
    ['1.2万円', 'JPY', 'ja', 12_000],
    ['1万2,000円', 'JPY', 'ja', 12_000],
    ['1,200万', 'JPY', 'ja', 12_000_000],
    ['1億5千万円', 'JPY', 'ja', 150_000_000],
    ['0', 'JPY', 'ja', 0],
    ['12,5', 'EUR', 'es', 1250],
    ['12.5', 'EUR', 'es', 1250],
    ['1.200 €', 'EUR', 'es', 120_000],
    ['1.200,50 euros', 'EUR', 'es', 120_050],
    ['$1,200.50', 'MXN', 'es', 120_050],
    ['$1,200', 'USD', 'en', 120_000],
    ['$.99', 'USD', 'en', 99],
    ['19.99', 'USD', 'en', 1999],
    ['12.', 'USD', 'en', 1200],
    ['₹1,20,000', 'INR', 'en', 12_000_000],
    ['1.250', 'KWD', 'en', 1250],
  ])('%s in %s, typed in %s, is %i minor units', (typed, currency, language, amount) => {
    expect(money(typed, currency, language)).toBe(amount);
  });

  test.each([
    ['1,200', 'EUR', 'es', /comma in “1,200” could mark thousands or decimals/],
    ['1.200', 'USD', 'en', /point in “1.200” could mark thousands or decimals/],
    ['12,5', 'USD', 'en', /comma/],
    ['1.250', 'KWD', 'es', /point/],
    ['12.5', 'JPY', 'ja', /no decimals/],
    ['0.505', 'USD', 'en', /at most 2 decimals/],
    ['$12', 'JPY', 'ja', /JPY.*not converted/],
    ['1200円', 'EUR', 'es', /EUR.*not converted/],
    ['12 usd', 'EUR', 'en', /not converted/],
    ['-5', 'JPY', 'ja', /negative/],
    ['¥−5', 'JPY', 'ja', /negative/],
    ['1000〜1500円', 'JPY', 'ja', /one number/],
    ['1000-1500', 'JPY', 'ja', /one number/],
    ['1万2', 'JPY', 'ja', /one number/],
    ['1e3', 'JPY', 'ja', /one number/],
    ['12k', 'USD', 'en', /one number/],
    ['円', 'JPY', 'ja', /one number/],
    ['\u3000', 'JPY', 'ja', /Fill this in/],
    ['10000000.01', 'USD', 'en', /at most 10,000,000/],
    ['9'.repeat(41), 'JPY', 'ja', /at most 40 characters/],
    [12.5, 'EUR', 'es', /whole number/],
    [-1, 'JPY', 'ja', /whole number/],
  ])('%j in %s, typed in %s, is refused with its cause', (typed, currency, language, cause) => {
    expect(money(typed, currency, language)).toMatch(cause);
  });

  test('any amount reads back as it is displayed', () => {
    const currencies = fc.constantFrom('JPY', 'EUR', 'USD', 'GBP', 'KRW', 'KWD', 'MXN', 'CAD');
    const languages = fc.constantFrom(...displayLanguages);
    fc.assert(
      fc.property(fc.nat(1e9), currencies, languages, (amount, currency, language) => {
        const shown = toMajorUnits(amount, currency).toLocaleString(language, {
          style: 'currency',
          currency,
          minimumFractionDigits: minorDigits(currency),
        });
        expect(money(shown, currency, language)).toBe(amount);
      }),
      { numRuns: 500 },
    );
  });

  test('any text gives a whole amount in range or a message', () => {
    const unit = fc.constantFrom(...'0129１,. -¥円万千e');
    fc.assert(
      fc.property(fc.string({ unit }), typed => {
        const amount = money(typed);
        return (
          typeof amount === 'string' || (Number.isInteger(amount) && amount >= 0 && amount <= 1e9)
        );
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['12,5', 'es', 12.5],
  ['12,5 %', 'es', 12.5],
  ['１２．５％', 'ja', 12.5],
  ['100', 'en', 100],
  [0, 'en', 0],
  [29.9, 'es', 29.9],
  ['12,5', 'en', expect.stringMatching(/comma/)],
  [12.55, 'en', 'Use at most one decimal.'],
  [12.555, 'es', 'Use at most one decimal.'],
  [100.1, 'en', 'Enter at most 100.'],
  [-1, 'en', 'This cannot be negative.'],
])('the percentage %j, typed in %s, gives %j', (typed, language, expected) => {
  expect(outcome(parsePercent(typed, language))).toEqual(expected);
});
