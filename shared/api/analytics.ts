import { ChoiceField, Optional, Tidy } from '../input/fields';
import type { TextLanguage } from '../languages';
import type { Day, Span } from '../numbers/calendar';
import { rangeMonths, type BucketSpan, type BucketUnit, type RangeMonths } from '../numbers/ranges';
import { get, post } from './endpoint';
import type { ReviewTopic } from './reviews';

export const metricNames = ['views', 'routes', 'calls', 'web'] as const;
export type MetricName = (typeof metricNames)[number];
export type MetricTotals = Record<MetricName, number>;

/** How current Google's figures are. */
export interface Freshness {
  /** The last day that Google has reported. Null until the first sync. */
  dataThrough: Day | null;
  syncedAt: string | null;
  /** The last attempt failed, so the figures are those of `syncedAt`. */
  refreshFailed: boolean;
}

export interface MetricBucket extends BucketSpan, MetricTotals {
  /** None of its days is reported yet. With only some of them reported it is `partial`. */
  pending: boolean;
}

export interface WeekdayAverages extends MetricTotals {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
}

export interface Metrics extends Freshness {
  range: Span;
  /** How many days at the range's end are not reported yet. */
  pendingDays: number;
  totals: MetricTotals;
  unit: BucketUnit;
  buckets: MetricBucket[];
  /** As many days as the range has reported, just before it. Null where data does not cover them. */
  previous: (MetricTotals & Span) | null;
  /** The reported dates, a year earlier. Null where data does not cover them. */
  lastYear: (MetricTotals & Span) | null;
  viewSources: { maps: number; search: number };
  /** Calls, routes and website clicks together. Null without views. */
  actionsPer100Views: number | null;
  /** The mean of a reported day, Monday first. Empty while the range has no data. */
  weekdays: WeekdayAverages[];
}

export interface SearchTerm {
  text: string;
  count: number;
  /** Google hides small counts: the true one is lower than `count`. */
  fewerThan: boolean;
}

export interface SearchTerms {
  /** Google counts terms by whole month, so this ends with a past one. Null until fetched. */
  range: Span | null;
  /** The most frequent first. */
  terms: (SearchTerm & { isKeyword: boolean })[];
}

export interface ReviewTally {
  count: number;
  /** Null without reviews. */
  average: number | null;
}

export interface ReviewBucket extends BucketSpan, ReviewTally {
  /** The shop's rating when the bucket ended, cut to two decimals as on Home. */
  overallAverage: number | null;
}

export interface TopicCount {
  topic: ReviewTopic;
  count: number;
}

/** About the reviews written in the range. */
export interface ReviewAnalytics extends ReviewTally {
  range: Span;
  /** The moment at which the range starts, for opening its reviews. */
  since: string;
  unit: BucketUnit;
  buckets: ReviewBucket[];
  previous: ReviewTally & Span;
  lastYear: ReviewTally & Span;
  /** All five, from 5 stars down. */
  stars: { stars: number; count: number }[];
  /** Of the reviews with text. Like the topics, the most frequent first and without zeros. */
  languages: { lang: TextLanguage; count: number }[];
  /** Topics come from the `judged` reviews alone, out of `withText`. */
  topics: { praised: TopicCount[]; criticised: TopicCount[]; judged: number; withText: number };
  replies: { answered: number; percent: number | null; medianSeconds: number | null };
}

export class RangeQuery {
  /** One month if left out. */
  @Optional() @Tidy(Number) @ChoiceField(rangeMonths) months?: RangeMonths;
}

export const analyticsApi = {
  metrics: get('/shops/:shopId/metrics', RangeQuery).returns<Metrics>(),
  searchTerms: get('/shops/:shopId/search-terms', RangeQuery).returns<SearchTerms>(),
  reviews: get('/shops/:shopId/review-analytics', RangeQuery).returns<ReviewAnalytics>(),
  /**
   * For when Home or Analytics opens. It answers once Google has, or at once after a recent sync
   * or repeated failures. A failure at Google is no error here: it shows as `refreshFailed`.
   */
  refresh: post('/shops/:shopId/metrics/refresh').returns<Freshness>(),
};
