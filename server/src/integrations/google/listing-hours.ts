import {
  DAY_MINUTES,
  isOvernight,
  minutesOf,
  startInWeek,
  timeAt,
  WEEK_MINUTES,
  type Period,
  type SpecialDay,
  type WeeklyPeriod,
} from '@shopbell/shared/listing/hours';
import {
  addDays,
  dateParts,
  fromDateParts,
  type DateParts,
  type Day,
} from '@shopbell/shared/numbers/calendar';

interface WireTime {
  hours?: number;
  minutes?: number;
}

interface WireTimes {
  openTime?: WireTime;
  closeTime?: WireTime;
}

export interface WirePeriod extends WireTimes {
  openDay?: string;
  closeDay?: string;
}

export interface WireSpecialPeriod extends WireTimes {
  startDate: DateParts;
  endDate?: DateParts;
  closed?: boolean;
}

const DAYS = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY', 'SATURDAY', 'SUNDAY'];

const readMinutes = ({ hours = 0, minutes = 0 }: WireTime = {}) => hours * 60 + minutes;
const minuteOfWeek = (day = '', time?: WireTime) =>
  Math.max(0, DAYS.indexOf(day)) * DAY_MINUTES + readMinutes(time);

const wireTime = (minutes: number) => ({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
const wireTimes = ({ open, close }: Period): WireTimes => ({
  openTime: wireTime(minutesOf(open)),
  closeTime: wireTime(minutesOf(close) || DAY_MINUTES),
});

/** One of Google's periods can last for days, and becomes one of ours for each. */
function readPeriod({ openDay, openTime, closeDay, closeTime }: WirePeriod): WeeklyPeriod[] {
  const start = minuteOfWeek(openDay, openTime);
  const closing = minuteOfWeek(closeDay, closeTime);
  const wrapped = closing + (openDay === closeDay ? DAY_MINUTES : WEEK_MINUTES);
  const end = closing > start ? closing : wrapped;
  return Array.from({ length: Math.ceil((end - start) / DAY_MINUTES) }, (_, day) => {
    const opening = start + day * DAY_MINUTES;
    return {
      weekday: (Math.floor(opening / DAY_MINUTES) % DAYS.length) + 1,
      open: timeAt(opening),
      close: timeAt(Math.min(end, opening + DAY_MINUTES)),
    };
  });
}

export const readHours = (periods: WirePeriod[] = []): WeeklyPeriod[] =>
  periods.flatMap(readPeriod).sort((a, b) => startInWeek(a) - startInWeek(b));

export const wireHours = (periods: WeeklyPeriod[]): WirePeriod[] =>
  periods.map(period => ({
    openDay: DAYS[period.weekday - 1],
    closeDay: DAYS[isOvernight(period) ? period.weekday % DAYS.length : period.weekday - 1],
    ...wireTimes(period),
  }));

export const dateOf = ({ startDate }: WireSpecialPeriod): Day => fromDateParts(startDate);

export function readSpecialDays(all: WireSpecialPeriod[] = []): SpecialDay[] {
  return [...new Set(all.map(dateOf))].sort().map(date => {
    const periods = all
      .filter(period => dateOf(period) === date && !period.closed)
      .map(({ openTime, closeTime }) => ({
        open: timeAt(readMinutes(openTime)),
        close: timeAt(readMinutes(closeTime)),
      }))
      .sort((a, b) => a.open.localeCompare(b.open));
    return { date, closed: periods.length === 0, periods };
  });
}

export function wireSpecialDay({ date, closed, periods }: SpecialDay): WireSpecialPeriod[] {
  const startDate = dateParts(date);
  if (closed) return [{ startDate, closed }];
  return periods.map(period => ({
    startDate,
    endDate: dateParts(addDays(date, isOvernight(period) ? 1 : 0)),
    ...wireTimes(period),
  }));
}
