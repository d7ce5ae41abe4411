import type { Rating, Tile } from '@shopbell/shared/api/home';
import { monthsEarlier, type Span } from '@shopbell/shared/numbers/calendar';
import {
  fiveStarsNeeded,
  goalProgress,
  levelReached,
  meanOf,
  shownMean,
  type Ratings,
} from '@shopbell/shared/numbers/rating-goal';
import { boundsOf, dayIn } from '../../common/shop-time';
import { RATINGS, SHOP_REVIEWS, writtenBetween } from '../reviews/review-queries';
import { presentTile } from './present-tile';

export interface ReviewFigures extends Ratings {
  firstWrittenAt: Date | null;
  thisMonth: number;
  lastMonth: number;
  lastYear: number;
  allOfLastMonth: number;
  uncelebratedTenths: number | null;
}

/** Takes the shop, the user, the oldest moment worth celebrating, and then `comparedBounds`. */
export const reviewFiguresSql = `
  SELECT ${RATINGS},
    (SELECT min("createdAt") FROM ${SHOP_REVIEWS}) AS "firstWrittenAt",
    (SELECT count(*) FROM ${writtenBetween('$4', '$5')}) AS "thisMonth",
    (SELECT count(*) FROM ${writtenBetween('$6', '$7')}) AS "lastMonth",
    (SELECT count(*) FROM ${writtenBetween('$8', '$9')}) AS "lastYear",
    (SELECT count(*) FROM ${writtenBetween('$6', '$4')}) AS "allOfLastMonth",
    (SELECT tenths FROM reached_goals
      WHERE "shopId" = $1 AND $2 <> ALL("celebratedBy") AND "reachedAt" > $3) AS "uncelebratedTenths"
  FROM ${SHOP_REVIEWS}`;

/** The month so far, and the same dates a month and a year earlier. */
export const comparedBounds = (timeZone: string, month: Span): Date[] =>
  [month, monthsEarlier(month, 1), monthsEarlier(month, 12)].flatMap(span =>
    boundsOf(timeZone, span),
  );

export function presentReviewTile(figures: ReviewFigures, timeZone: string): Tile {
  const { count, thisMonth, allOfLastMonth, firstWrittenAt } = figures;
  const since = firstWrittenAt && dayIn(timeZone, firstWrittenAt);
  return presentTile({ gain: thisMonth, total: count, lastMonth: allOfLastMonth, since });
}

export function presentRating(figures: ReviewFigures, goalTenths: number | null): Rating {
  const { count, uncelebratedTenths: reached } = figures;
  const goal = count === 0 ? null : goalTenths;
  return {
    count,
    average: meanOf(figures),
    shownAverage: shownMean(figures),
    goal: goal && goal / 10,
    progress: goal && goalProgress(goal, figures),
    fiveStarsNeeded: goal && fiveStarsNeeded(goal, figures),
    // A level that has been lost again since is nothing to celebrate.
    celebrate: reached && levelReached(figures) >= reached ? reached / 10 : null,
  };
}
