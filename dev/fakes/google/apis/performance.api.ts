import {
  addDays,
  addMonths,
  dateParts,
  fromDateParts,
  listDays,
  type Day,
  type Span,
} from '@shopbell/shared/numbers/calendar';
import { dayIn } from '../../../../server/src/common/shop-time';
import type { DailyMetrics } from '../../../../server/src/integrations/google/google-performance';
import type { FakeGoogle } from '../fake-google';
import { invalidArgument } from '../google-refusal';
import { pageOf, type PagingQuery } from '../paging';
import { performanceOf, type MonthlyTerm } from '../performance';

interface LocationRequest {
  Params: { id: string };
  Querystring: PagingQuery & Record<string, string | string[] | undefined>;
}

const LOCATION = '/businessprofileperformance.googleapis.com/v1/locations/:id(^[^:]+)';
/** A term with fewer searches shows only this, in place of its count. */
const THRESHOLD = 15;

const onDesktop = (views: number) => Math.floor(views / 5);
const onMobile = (views: number) => views - onDesktop(views);

const readers: Record<string, (day: DailyMetrics) => number> = {
  BUSINESS_IMPRESSIONS_DESKTOP_MAPS: day => onDesktop(day.mapsViews),
  BUSINESS_IMPRESSIONS_MOBILE_MAPS: day => onMobile(day.mapsViews),
  BUSINESS_IMPRESSIONS_DESKTOP_SEARCH: day => onDesktop(day.views - day.mapsViews),
  BUSINESS_IMPRESSIONS_MOBILE_SEARCH: day => onMobile(day.views - day.mapsViews),
  CALL_CLICKS: day => day.calls,
  BUSINESS_DIRECTION_REQUESTS: day => day.routes,
  WEBSITE_CLICKS: day => day.web,
};

export function addRoutes(google: FakeGoogle): void {
  google.server.get<LocationRequest>(`${LOCATION}::fetchMultiDailyMetricsTimeSeries`, request => {
    const location = google.openLocation(request, request.params.id);
    const { days, lagDays, reads } = performanceOf(location);
    const span = spanIn(request.query, 'dailyRange.startDate', 'dailyRange.endDate');
    const names = [request.query.dailyMetrics ?? ''].flat();
    reads.push(span);

    const today = dayIn(location.timeZone, google.clock.now());
    const [oldest, newest] = [addMonths(today, -18), addDays(today, -lagDays)];
    const reported = (date: Day) => (oldest <= date && date <= newest ? days.get(date) : undefined);
    const dailyMetricTimeSeries = names.map(name => wireSeries(name, span, reported));
    return { multiDailyMetricTimeSeries: [{ dailyMetricTimeSeries }] };
  });

  google.server.get<LocationRequest>(`${LOCATION}/searchkeywords/impressions/monthly`, request => {
    const { searchTerms } = performanceOf(google.openLocation(request, request.params.id));
    const span = spanIn(request.query, 'monthlyRange.startMonth', 'monthlyRange.endMonth', 1);
    const page = pageOf(wireTerms(searchTerms, span), request.query, { usual: 100, most: 100 });
    return { searchKeywordsCounts: page.items, nextPageToken: page.nextPageToken };
  });
}

function spanIn(query: Record<string, unknown>, start: string, end: string, anyDay?: number): Span {
  const dayOf = (name: string) => {
    const part = (unit: string) => Number(query[`${name}.${unit}`]);
    const parts = { year: part('year'), month: part('month'), day: anyDay ?? part('day') };
    if (!Object.values(parts).every(Boolean)) throw invalidArgument(name, 'Invalid date.');
    return fromDateParts(parts);
  };
  const span = { from: dayOf(start), to: dayOf(end) };
  if (span.from > span.to) throw invalidArgument(start, 'The start is after the end.');
  return span;
}

function wireSeries(name: string, span: Span, reported: (date: Day) => DailyMetrics | undefined) {
  const read = readers[name];
  if (!read) throw invalidArgument('daily_metrics', 'Invalid daily metric.');
  const datedValues = listDays(span).map(date => {
    const day = reported(date);
    const value = day && read(day);
    return { date: dateParts(date), value: value ? String(value) : undefined };
  });
  return { dailyMetric: name, timeSeries: { datedValues } };
}

function wireTerms(terms: MonthlyTerm[], { from, to }: Span) {
  const totals = new Map<string, number>();
  for (const { text, month, count } of terms) {
    if (count === 0 || `${month}-01` < from || `${month}-01` > to) continue;
    const term = text.toLowerCase();
    totals.set(term, (totals.get(term) ?? 0) + count);
  }
  return [...totals].map(([searchKeyword, total]) => ({
    searchKeyword,
    insightsValue: total < THRESHOLD ? { threshold: String(THRESHOLD) } : { value: String(total) },
  }));
}
