import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeAt } from '@shopbell/shared/listing/hours';
import { readHours, wireHours } from './listing-hours';

test.each([
  ['18:00', '02:00', { closeDay: 'MONDAY', closeTime: { hours: 2 } }],
  ['18:00', '00:00', { closeDay: 'SUNDAY', closeTime: { hours: 24 } }],
  ['00:00', '00:00', { closeDay: 'SUNDAY', closeTime: { hours: 24 } }],
])('Sunday from %s to %s closes at %j', (open, close, wire) => {
  expect(wireHours([{ weekday: 7, open, close }])).toMatchObject([{ openDay: 'SUNDAY', ...wire }]);
});

test('midnight arrives as an empty time, and a period of several days is split', () => {
  expect(
    readHours([{ openDay: 'SATURDAY', openTime: {}, closeDay: 'MONDAY', closeTime: { hours: 5 } }]),
  ).toEqual([
    { weekday: 1, open: '00:00', close: '05:00' },
    { weekday: 6, open: '00:00', close: '00:00' },
    { weekday: 7, open: '00:00', close: '00:00' },
  ]);
});

test('any period reads back as it was written', () => {
  const time = fc.integer({ min: 0, max: 47 }).map(halfHours => timeAt(halfHours * 30));
  const periods = fc.record({ weekday: fc.integer({ min: 1, max: 7 }), open: time, close: time });
  fc.assert(
    fc.property(periods, period => {
      expect(readHours(wireHours([period]))).toEqual([period]);
    }),
  );
});
