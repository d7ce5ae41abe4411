import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDays, listDays, monthsEarlier, monthSoFar, stretchBefore } from './calendar';
import { bucketUnits, cutIntoBuckets, rangeEnding, rangeMonths } from './ranges';

test.each([
  ['2026-05-23', 1, '2026-04-24'],
  ['2026-03-31', 1, '2026-03-01'],
  ['2026-05-31', 3, '2026-03-01'],
  ['2028-02-29', 12, '2027-03-01'],
  ['2029-02-28', 12, '2028-02-29'],
  ['2026-01-01', 12, '2025-01-02'],
])('on %s, a range of %i months starts on %s', (today, months, from) => {
  expect(rangeEnding(today, months)).toEqual({ from, to: today });
});

test.each([
  ['2026-03-10', 1, '2026-02-01', '2026-02-10'],
  ['2026-03-10', 12, '2025-03-01', '2025-03-10'],
  ['2026-03-31', 1, '2026-02-01', '2026-02-28'],
  ['2028-03-31', 1, '2028-02-01', '2028-02-29'],
  ['2028-02-29', 12, '2027-02-01', '2027-02-28'],
])('the month up to %s, %i months earlier, is %s to %s', (today, months, from, to) => {
  expect(monthsEarlier(monthSoFar(today), months)).toEqual({ from, to });
});

test('weeks start on Monday, and those that the range cuts are marked', () => {
  expect(cutIntoBuckets({ from: '2026-02-26', to: '2026-03-10' }, 'week')).toEqual([
    { from: '2026-02-26', to: '2026-03-01', partial: true },
    { from: '2026-03-02', to: '2026-03-08', partial: false },
    { from: '2026-03-09', to: '2026-03-10', partial: true },
  ]);
});

test('buckets hold each day of any range once, and the stretch before it is as long', () => {
  const anyDay = fc.nat(3000).map(days => addDays('2023-12-01', days));
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...rangeMonths), (today, months) => {
      const range = rangeEnding(today, months);
      expect(cutIntoBuckets(range, bucketUnits[months]).flatMap(listDays)).toEqual(listDays(range));
      expect(countDays(stretchBefore(range))).toBe(countDays(range));
      expect(addDays(stretchBefore(range).to, 1)).toBe(range.from);
    }),
  );
});
