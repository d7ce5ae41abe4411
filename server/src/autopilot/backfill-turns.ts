import { clamp } from '@shopbell/shared/numbers/arithmetic';
import moment from 'moment-timezone';
import { BACKFILL_PER_DAY } from '@shopbell/shared/api/autopilot';
import { HOUR, MINUTE } from '@shopbell/shared/durations';
import { daytime } from '../common/shop-time';

const GAP = { shortest: 10 * MINUTE, longest: HOUR };

/**
 * How many backfill replies the shop's day allows up to now: one an hour from 09:00. On the day
 * that backfill is turned on they start at that moment, closer together if the day is nearly over.
 */
export function backfillTurns(since: Date, now: Date, timeZone: string): number {
  const today = moment.tz(now, timeZone);
  const at = (hour: number) => today.clone().hour(hour).startOf('hour').valueOf();
  const start = today.isSame(since, 'day') ? since.getTime() : at(daytime.from);
  const evenGap = (at(daytime.until) - start) / BACKFILL_PER_DAY;
  const gap = clamp(evenGap, GAP.shortest, GAP.longest);
  const turns = Math.floor((now.getTime() - start) / gap) + 1;
  return clamp(turns, 0, BACKFILL_PER_DAY);
}
