import {
  addDays,
  addMonths,
  earlier,
  endOfMonth,
  startOfMonth,
  weekdayOf,
  type Day,
  type Span,
} from './calendar';

export const rangeMonths = [1, 3, 12] as const;
export type RangeMonths = (typeof rangeMonths)[number];

export type BucketUnit = 'day' | 'week' | 'month';
export const bucketUnits: Record<RangeMonths, BucketUnit> = { 1: 'day', 3: 'week', 12: 'month' };

export interface BucketSpan extends Span {
  /** Its figures stand for less than a whole week or month. */
  partial: boolean;
}

/** Starts the day after the same date that many months ago. */
export const rangeEnding = (today: Day, months: number): Span => ({
  from: addDays(addMonths(today, -months), 1),
  to: today,
});

const wholeUnitAround: Record<BucketUnit, (day: Day) => Span> = {
  day: day => ({ from: day, to: day }),
  week: day => ({ from: addDays(day, 1 - weekdayOf(day)), to: addDays(day, 7 - weekdayOf(day)) }),
  month: day => ({ from: startOfMonth(day), to: endOfMonth(day) }),
};

/** Cuts a range into days, weeks from Monday, or calendar months. */
export function cutIntoBuckets(range: Span, unit: BucketUnit): BucketSpan[] {
  const buckets: BucketSpan[] = [];
  for (let from = range.from; from <= range.to;) {
    const whole = wholeUnitAround[unit](from);
    const to = earlier(whole.to, range.to);
    buckets.push({ from, to, partial: from !== whole.from || to !== whole.to });
    from = addDays(to, 1);
  }
  return buckets;
}

/** None of its days is reported yet. */
export const isPending = ({ from }: Span, dataThrough: Day | null): boolean =>
  dataThrough === null || dataThrough < from;

/** Cut short by the range, or reported only in part. */
export const isPartial = ({ from, to, partial }: BucketSpan, dataThrough: Day | null): boolean =>
  partial || (dataThrough !== null && from <= dataThrough && dataThrough < to);
