import { metricNames, type MetricName, type MetricTotals } from '@shopbell/shared/api/analytics';
import type { Span } from '@shopbell/shared/numbers/calendar';

export interface SpanSumsRow {
  spanSums: MetricTotals[];
}

export interface WeekdaySums extends MetricTotals {
  weekday: number;
  mapsViews: number;
}

export interface WeekdaySumsRow {
  weekdaySums: WeekdaySums[];
}

export const eachMetric = (valueOf: (name: MetricName) => number): MetricTotals => ({
  views: valueOf('views'),
  calls: valueOf('calls'),
  routes: valueOf('routes'),
  web: valueOf('web'),
});

const sums = metricNames.map(name => `coalesce(sum(${name}), 0) AS ${name}`).join(', ');

/**
 * Takes the `values` of `sumsOver`. The subqueries hide how many spans there are: for a few,
 * PostgreSQL would plan the statement anew on every call.
 */
export const spanSumsSql = `
  SELECT coalesce(json_agg(sums ORDER BY place), '[]') AS "spanSums"
  FROM unnest((SELECT $2::date[]), (SELECT $3::date[])) WITH ORDINALITY AS span(first, last, place),
    LATERAL (SELECT ${sums} FROM metric_days WHERE "shopId" = $1 AND date BETWEEN first AND last) sums`;

const A_MONDAY = `date '0001-01-01'`;

/** Takes the shop, and the first and last day. */
export const weekdaySumsSql = `
  SELECT coalesce(json_agg(sums), '[]') AS "weekdaySums" FROM (
    SELECT (date - ${A_MONDAY}) % 7 + 1 AS weekday, ${sums}, sum("mapsViews") AS "mapsViews"
    FROM metric_days WHERE "shopId" = $1 AND date BETWEEN $2 AND $3
    GROUP BY weekday) sums`;

/** What `spanSumsSql` needs for these spans, and the way to look each one up in its answer. */
export function sumsOver(shopId: string, wanted: (Span | null)[]) {
  const spans = wanted.filter(span => span !== null);
  return {
    values: [shopId, spans.map(span => span.from), spans.map(span => span.to)],
    foundIn:
      ({ spanSums }: SpanSumsRow) =>
      (span: Span): MetricTotals =>
        spanSums[spans.indexOf(span)] ?? eachMetric(() => 0),
  };
}
