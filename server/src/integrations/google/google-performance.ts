import { Injectable } from '@nestjs/common';
import type { MetricTotals, SearchTerm } from '@shopbell/shared/api/analytics';
import {
  dateParts,
  fromDateParts,
  type DateParts,
  type Day,
  type Span,
} from '@shopbell/shared/numbers/calendar';
import type { LocationAccess } from './google-access';
import { GoogleTransport, type Query } from './google-transport';

export interface DailyMetrics extends MetricTotals {
  date: Day;
  /** The rest of the views came from Search. */
  mapsViews: number;
}

interface WireSeries {
  dailyMetric: string;
  timeSeries?: { datedValues?: { date: DateParts; value?: string }[] };
}

interface WireMetrics {
  multiDailyMetricTimeSeries?: { dailyMetricTimeSeries?: WireSeries[] }[];
}

interface WireTerm {
  searchKeyword: string;
  insightsValue?: { value?: string; threshold?: string };
}

interface WireTerms {
  searchKeywordsCounts?: WireTerm[];
}

const LOCATIONS_URL = 'https://businessprofileperformance.googleapis.com/v1/locations';
/** A busy shop's tail of rare terms runs to many pages that nobody reads. */
const MAX_TERM_PAGES = 3;

/** The figures that each of Google's metrics adds to. */
const countsTowards: Record<string, Exclude<keyof DailyMetrics, 'date'>[]> = {
  BUSINESS_IMPRESSIONS_DESKTOP_MAPS: ['views', 'mapsViews'],
  BUSINESS_IMPRESSIONS_MOBILE_MAPS: ['views', 'mapsViews'],
  BUSINESS_IMPRESSIONS_DESKTOP_SEARCH: ['views'],
  BUSINESS_IMPRESSIONS_MOBILE_SEARCH: ['views'],
  CALL_CLICKS: ['calls'],
  BUSINESS_DIRECTION_REQUESTS: ['routes'],
  WEBSITE_CLICKS: ['web'],
};

@Injectable()
export class GooglePerformance {
  constructor(private readonly transport: GoogleTransport) {}

  /** Only days with some activity: one that is not reported yet looks just like a quiet one. */
  async activeDays(access: LocationAccess, { from, to }: Span): Promise<DailyMetrics[]> {
    const url = `${LOCATIONS_URL}/${access.locationId}:fetchMultiDailyMetricsTimeSeries`;
    const answer = await this.transport.read<WireMetrics>(access, url, {
      dailyMetrics: Object.keys(countsTowards),
      ...dayQuery('dailyRange.startDate', from),
      ...dayQuery('dailyRange.endDate', to),
    });
    const groups = answer.multiDailyMetricTimeSeries ?? [];
    return mergeByDay(groups.flatMap(group => group.dailyMetricTimeSeries ?? []));
  }

  /** What people searched for over whole months, the most frequent first. */
  async searchTerms(access: LocationAccess, { from, to }: Span): Promise<SearchTerm[]> {
    const url = `${LOCATIONS_URL}/${access.locationId}/searchkeywords/impressions/monthly`;
    const query = {
      ...monthQuery('monthlyRange.startMonth', from),
      ...monthQuery('monthlyRange.endMonth', to),
      pageSize: 100,
    };
    const pages = this.transport.readPages<WireTerms>(access, url, query, MAX_TERM_PAGES);
    const terms: SearchTerm[] = [];
    for await (const page of pages) terms.push(...(page.searchKeywordsCounts ?? []).map(readTerm));
    return terms.sort((a, b) => b.count - a.count || Number(a.fewerThan) - Number(b.fewerThan));
  }
}

function monthQuery(name: string, date: Day): Query {
  const { year, month } = dateParts(date);
  return { [`${name}.year`]: year, [`${name}.month`]: month };
}

function dayQuery(name: string, date: Day): Query {
  return { ...monthQuery(name, date), [`${name}.day`]: dateParts(date).day };
}

function mergeByDay(series: WireSeries[]): DailyMetrics[] {
  const days = new Map<Day, DailyMetrics>();
  for (const { dailyMetric, timeSeries } of series) {
    const figures = countsTowards[dailyMetric];
    for (const point of timeSeries?.datedValues ?? []) {
      const value = Number(point.value ?? 0);
      if (!figures || value === 0) continue;
      const date = fromDateParts(point.date);
      const day = days.get(date) ?? { date, views: 0, mapsViews: 0, calls: 0, routes: 0, web: 0 };
      for (const figure of figures) day[figure] += value;
      days.set(date, day);
    }
  }
  return [...days.values()];
}

function readTerm({ searchKeyword, insightsValue = {} }: WireTerm): SearchTerm {
  const { value, threshold } = insightsValue;
  return {
    text: searchKeyword,
    count: Number(threshold ?? value ?? 0),
    fewerThan: threshold !== undefined,
  };
}
