import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { addMonths, listDays } from './calendar';

test.each([-18, -12, -3, -1, 1])('adding %i months agrees with Moment over a leap year', months => {
  const days = listDays({ from: '2027-12-01', to: '2029-03-31' });
  expect(days.map(day => addMonths(day, months))).toEqual(
    days.map(day => moment.utc(day).add(months, 'months').format('YYYY-MM-DD')),
  );
});
