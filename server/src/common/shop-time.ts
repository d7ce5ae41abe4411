import moment from 'moment-timezone';
import { MINUTE } from '@shopbell/shared/durations';
import { addDays, dayAt, type Day, type Span } from '@shopbell/shared/numbers/calendar';

// Home converts ten times a call, so these ask the zone for its offset and build no Moment.

/** What the zone's clocks show, as if it were UTC. */
function wallTime(timeZone: string, time: Date): number {
  const minutesBehind = moment.tz.zone(timeZone)?.utcOffset(time.getTime()) ?? 0;
  return time.getTime() - minutesBehind * MINUTE;
}

export const dayIn = (timeZone: string, time: Date): Day => dayAt(wallTime(timeZone, time));

function startOfDay(timeZone: string, day: Day): Date {
  const midnight = Date.parse(day);
  const minutesBehind = moment.tz.zone(timeZone)?.parse(midnight) ?? 0;
  return new Date(midnight + minutesBehind * MINUTE);
}

/** A span's first moment, and the first one after it. */
export const boundsOf = (timeZone: string, { from, to }: Span): [start: Date, end: Date] => [
  startOfDay(timeZone, from),
  startOfDay(timeZone, addDays(to, 1)),
];

/** The hours in which a shop's people may be disturbed. */
export const daytime = { from: 9, until: 21 };

export function isDaytime(timeZone: string, time: Date): boolean {
  const hour = new Date(wallTime(timeZone, time)).getUTCHours();
  return hour >= daytime.from && hour < daytime.until;
}
