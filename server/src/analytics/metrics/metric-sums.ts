import { Injectable } from '@nestjs/common';
import { metricNames, type MetricName, type MetricTotals } from '@shopbell/shared/api/analytics';
import type { Span } from '@shopbell/shared/numbers/calendar';
import { Database, prepared } from '../../common/database/database';

export interface WeekdaySums extends MetricTotals {
  weekday: number;
  mapsViews: number;
}

export const eachMetric = (valueOf: (name: MetricName) => number): MetricTotals => ({
  views: valueOf('views'),
  calls: valueOf('calls'),
  routes: valueOf('routes'),
  web: valueOf('web'),
});

const sums = metricNames.map(name => `coalesce(sum(${name}), 0) AS ${name}`).join(', ');

const spanSumsQuery = prepared(`
  SELECT sums.* FROM unnest($2::date[], $3::date[]) WITH ORDINALITY AS span(first, last, place),
    LATERAL (SELECT ${sums} FROM metric_days WHERE "shopId" = $1 AND date BETWEEN first AND last) sums
  ORDER BY place`);

const weekdaySumsQuery = prepared(`
  SELECT date_part('isodow', date) AS weekday, ${sums}, sum("mapsViews") AS "mapsViews"
  FROM metric_days WHERE "shopId" = $1 AND date BETWEEN $2 AND $3
  GROUP BY weekday`);

@Injectable()
export class MetricSums {
  constructor(private readonly database: Database) {}

  /** Sums all the spans in one query, and gives a way to look each one up. */
  async over(shopId: string, wanted: (Span | null)[]): Promise<(span: Span) => MetricTotals> {
    const spans = wanted.filter(span => span !== null);
    const rows = await this.database.rows<MetricTotals>(spanSumsQuery, [
      shopId,
      spans.map(span => span.from),
      spans.map(span => span.to),
    ]);
    return span => rows[spans.indexOf(span)] ?? eachMetric(() => 0);
  }

  byWeekday(shopId: string, { from, to }: Span): Promise<WeekdaySums[]> {
    return this.database.rows(weekdaySumsQuery, [shopId, from, to]);
  }
}
