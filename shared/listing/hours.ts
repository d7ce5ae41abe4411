import type { Day } from '../numbers/calendar';

/** Times are `HH:mm`. A closing time that is not after the opening time falls on the next day. */
export interface Period {
  open: string;
  close: string;
}

export interface WeeklyPeriod extends Period {
  /** The day on which it opens: 1 is Monday and 7 is Sunday. */
  weekday: number;
}

export interface SpecialDay {
  date: Day;
  closed: boolean;
  periods: Period[];
}

export const weekdays = [1, 2, 3, 4, 5, 6, 7];
export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeAt = (minutes: number): string =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map(n => String(n).padStart(2, '0')).join(':');

const lengthOf = ({ open, close }: Period): number =>
  (minutesOf(close) - minutesOf(open) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

/** Closing at midnight is not overnight: it ends the same day. */
export const isOvernight = (period: Period): boolean =>
  minutesOf(period.open) + lengthOf(period) > DAY_MINUTES;

export const startInWeek = ({ weekday, open }: WeeklyPeriod): number =>
  (weekday - 1) * DAY_MINUTES + minutesOf(open);

/** Whether a period opens while another still runs. Sunday night reaches into Monday. */
export const hasOverlap = (periods: WeeklyPeriod[]): boolean =>
  periods.some((period, place) =>
    periods.some(
      (other, otherPlace) =>
        place !== otherPlace &&
        (startInWeek(period) - startInWeek(other) + WEEK_MINUTES) % WEEK_MINUTES < lengthOf(other),
    ),
  );

/** Google takes special hours that last under a day and end before the next noon. */
export const fitsSpecialDay = (period: Period): boolean =>
  lengthOf(period) < DAY_MINUTES && !(isOvernight(period) && period.close >= '12:00');

export const periodsOn = (week: WeeklyPeriod[], day: number): WeeklyPeriod[] =>
  week.filter(({ weekday }) => weekday === day);
