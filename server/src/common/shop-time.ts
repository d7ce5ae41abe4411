import moment from 'moment-timezone';
import { addDays, dateParts, type Day, type Span } from '@shopbell/shared/numbers/calendar';

export const dayIn = (timeZone: string, time: Date): Day =>
  moment.tz(time, timeZone).format('YYYY-MM-DD');

function startOfDay(timeZone: string, date: Day): Date {
  const { year, month, day } = dateParts(date);
  return moment.tz([year, month - 1, day], timeZone).toDate();
}

/** A span's first moment, and the first one after it. */
export const boundsOf = (timeZone: string, { from, to }: Span): [start: Date, end: Date] => [
  startOfDay(timeZone, from),
  startOfDay(timeZone, addDays(to, 1)),
];

/** The hours in which a shop's people may be disturbed. */
export const daytime = { from: 9, until: 21 };

export function isDaytime(timeZone: string, time: Date): boolean {
  const hour = moment.tz(time, timeZone).hour();
  return hour >= daytime.from && hour < daytime.until;
}
