import { ShopChangesInput } from '@shopbell/shared/api/shops';
import { checkInput } from '@shopbell/shared/input/check-input';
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

describe('on a phone that knows no time zone by name', () => {
  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((language, options) => {
      if (options?.timeZone !== 'UTC') throw new RangeError('Invalid timezone name');
      return new DateTimeFormat(language, options);
    });
  });
  afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

  test.each([
    ['Europe/Kyiv', '2026-01-31T22:30:00Z', 'Feb 1, 2026, 12:30 AM'],
    ['Europe/Kyiv', '2026-03-29T01:00:00Z', 'Mar 29, 2026, 4:00 AM'],
    ['Asia/Kathmandu', '2026-01-31T18:14:59Z', 'Jan 31, 2026, 11:59 PM'],
    ['America/Ciudad_Juarez', '2026-07-01T05:59:00Z', 'Jun 30, 2026, 11:59 PM'],
  ])('in %s, %s is %s', (zone, instant, text) => {
    const formats = createFormats('en', zone, i18n.getFixedT('en'));
    expect(plainSpaces(formats.dateTime(instant))).toBe(text);
    expect(text).toContain(formats.date(instant));
    expect(text).toContain(formats.day(formats.dayOf(instant)));
  });

  test('a shop’s form takes a real zone, and no other', () => {
    const isTaken = timeZone => checkInput(ShopChangesInput, { timeZone }).ok;
    expect(['Europe/Kyiv', 'Europe/Kiev', 'UTC', 'EST', 'Mars/Olympus'].filter(isTaken)).toEqual([
      'Europe/Kyiv',
      'Europe/Kiev',
      'UTC',
    ]);
  });
});
