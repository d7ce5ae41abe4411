import moment from 'moment-timezone';

const FIRST_HOUR = 9;
const CLOSING_HOUR = 21;

/** Whether a shop's people may be disturbed at this time. */
export function isDaytime(timeZone: string, time: Date): boolean {
  const hour = moment.tz(time, timeZone).hour();
  return hour >= FIRST_HOUR && hour < CLOSING_HOUR;
}
