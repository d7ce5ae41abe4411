import type { Day, Span } from '../numbers/calendar';
import type { Freshness } from './analytics';
import { get, post } from './endpoint';
import type { ReviewSummary } from './reviews';

export interface Tile {
  /** From the 1st of this month to today. */
  gain: number;
  total: number;
  /** The gain as a percentage of the total, unrounded. Null for a total of zero. */
  percent: number | null;
  /** The first day that the total counts. */
  since: Day | null;
  /** All of last month, to show while this one has nothing reported. */
  lastMonth: number;
}

/** Without reviews, everything but the count is null. */
export interface Rating {
  count: number;
  average: number | null;
  /** The average cut to two decimals, so that it never seems to have reached a goal too soon. */
  shownAverage: number | null;
  /** Null also until the first import ends. */
  goal: number | null;
  /** From 0 to 1. */
  progress: number | null;
  /** 0 at a perfect 5.0. Null also for a goal of 5.0 that a lower review keeps out of reach. */
  fiveStarsNeeded: number | null;
  /** A goal reached lately that this user has yet to see celebrated. */
  celebrate: number | null;
}

/** Without `analytics`, Google's three tiles, their dates and `sales` are null. */
export interface Home extends Freshness {
  /** From the 1st to today, in the shop's zone. */
  month: Span;
  /** Google has reported no day of this month yet. */
  monthPending: boolean;
  tiles: { calls: Tile | null; reviews: Tile; routes: Tile | null; web: Tile | null };
  /** Reviews written in `month`, and on the same dates a month and a year earlier. */
  reviewCounts: { thisMonth: number; lastMonth: number; lastYear: number };
  rating: Rating;
  /** Null without the `reviews` permission. */
  inbox: Omit<ReviewSummary, 'counts'> | null;
  /** Estimates in minor units. `assumed` means that they rest on the industry's suggestion. */
  sales: { revenue: number; lastMonth: number; currency: string; assumed: boolean } | null;
}

export const homeApi = {
  read: get('/shops/:shopId/home').returns<Home>(),
  /** Clears `rating.celebrate` for the caller, on all of their devices. */
  markCelebrated: post('/shops/:shopId/rating-goal/celebrated').returnsNothing(),
};
