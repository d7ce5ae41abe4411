import { Injectable } from '@nestjs/common';
import type { Metrics, WeekdayAverages } from '@shopbell/shared/api/analytics';
import { sumBy } from '@shopbell/shared/numbers/arithmetic';
import { countDays, later, weekdayOf, type Span } from '@shopbell/shared/numbers/calendar';
import {
  bucketUnits,
  cutIntoBuckets,
  isPartial,
  isPending,
  rangeEnding,
  type RangeMonths,
} from '@shopbell/shared/numbers/ranges';
import { percentOf } from '@shopbell/shared/numbers/shares';
import { Database } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import { sideBySide } from '../../common/database/side-by-side';
import { comparableStretches } from '../coverage';
import { ShopBasisService } from '../shop-basis.service';
import {
  eachMetric,
  spanSumsSql,
  sumsOver,
  weekdaySumsSql,
  type SpanSumsRow,
  type WeekdaySums,
  type WeekdaySumsRow,
} from './metric-sums';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const sumsQuery = sideBySide(spanSumsSql, weekdaySumsSql);

@Injectable()
export class MetricsService {
  constructor(
    private readonly database: Database,
    private readonly basis: ShopBasisService,
  ) {}

  async read(shopId: string, months: RangeMonths): Promise<Metrics> {
    const { today, data, freshness } = await this.basis.of(shopId);
    const { dataThrough } = freshness;
    const range = rangeEnding(today, months);
    const buckets = cutIntoBuckets(range, bucketUnits[months]);
    const { previous, lastYear } = comparableStretches(range, data);
    const sums = sumsOver(shopId, [...buckets, previous, lastYear]);
    const values = [...sums.values, shopId, range.from, range.to];
    const row = onlyRow(await this.database.rows<SpanSumsRow & WeekdaySumsRow>(sumsQuery, values));

    const sumOf = sums.foundIn(row);
    const weekdays = row.weekdaySums;
    const total = (name: keyof WeekdaySums) => sumBy(weekdays, day => day[name]);
    const withSums = (span: Span) => ({ from: span.from, to: span.to, ...sumOf(span) });
    const totals = eachMetric(total);
    const reportedDays = dataThrough ? countDays({ from: range.from, to: dataThrough }) : 0;
    return {
      range,
      pendingDays: countDays(range) - reportedDays,
      totals,
      unit: bucketUnits[months],
      buckets: buckets.map(bucket => ({
        from: bucket.from,
        to: bucket.to,
        partial: isPartial(bucket, dataThrough),
        pending: isPending(bucket, dataThrough),
        ...sumOf(bucket),
      })),
      previous: previous && withSums(previous),
      lastYear: lastYear && withSums(lastYear),
      viewSources: { maps: total('mapsViews'), search: totals.views - total('mapsViews') },
      actionsPer100Views: percentOf(totals.calls + totals.routes + totals.web, totals.views),
      weekdays: data ? average(weekdays, { from: later(range.from, data.from), to: data.to }) : [],
      ...freshness,
    };
  }
}

/** Means, not sums: a month has five of some weekdays and four of the others. */
function average(sums: WeekdaySums[], reported: Span): WeekdayAverages[] {
  if (sums.length === 0) return [];
  const days = countDays(reported);
  const firstWeekday = weekdayOf(reported.from);
  return WEEKDAYS.map(weekday => {
    const occurrences = Math.ceil((days - ((weekday - firstWeekday + 7) % 7)) / 7);
    const found = sums.find(row => row.weekday === weekday);
    return { weekday, ...eachMetric(name => (found ? found[name] / occurrences : 0)) };
  });
}
