import { DAY } from '../durations';

/** A calendar day as `YYYY-MM-DD`. It has no zone, and days compare as text. */
export type Day = string;

/** Both ends are included. */
export interface Span {
  from: Day;
  to: Day;
}

const padded = (part: number, digits: number) => String(part).padStart(digits, '0');

/** The day in UTC. A chart needs dozens, and `toISOString` takes several times as long. */
export function dayAt(time: number): Day {
  const date = new Date(time);
  return `${padded(date.getUTCFullYear(), 4)}-${padded(date.getUTCMonth() + 1, 2)}-${padded(date.getUTCDate(), 2)}`;
}

/** January is 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const dateParts = (day: Day): DateParts => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  day: Number(day.slice(8)),
});

export const fromDateParts = ({ year, month, day }: DateParts): Day =>
  dayAt(Date.UTC(year, month - 1, day));

export const addDays = (day: Day, days: number): Day => dayAt(Date.parse(day) + days * DAY);

/** A date that the other month lacks becomes that month's last. */
export function addMonths(date: Day, months: number): Day {
  const { year, month, day } = dateParts(date);
  const lastOfMonth = Date.UTC(year, month + months, 0);
  return dayAt(Math.min(Date.UTC(year, month - 1 + months, day), lastOfMonth));
}

export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function endOfMonth(day: Day): Day {
  const { year, month } = dateParts(day);
  return fromDateParts({ year, month: month + 1, day: 0 });
}

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const earlier = (one: Day, other: Day): Day => (one < other ? one : other);
export const later = (one: Day, other: Day): Day => (one > other ? one : other);

export const countDays = ({ from, to }: Span): number =>
  Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY + 1);

export const listDays = (span: Span): Day[] =>
  Array.from({ length: countDays(span) }, (_, index) => addDays(span.from, index));

export const monthSoFar = (today: Day): Span => ({ from: startOfMonth(today), to: today });

/** The whole calendar months that end with last month. */
export function pastMonths(today: Day, months: number): Span {
  const first = startOfMonth(today);
  return { from: addMonths(first, -months), to: addDays(first, -1) };
}

/** 1-10 March gives 1-10 February, and 1-31 March gives all of February. */
export const monthsEarlier = ({ from, to }: Span, months: number): Span => ({
  from: addMonths(from, -months),
  to: addMonths(to, -months),
});

/** As many days again, ending the day before the span starts. */
export const stretchBefore = (span: Span): Span => ({
  from: addDays(span.from, -countDays(span)),
  to: addDays(span.from, -1),
});
