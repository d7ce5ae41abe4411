import { clamp } from './arithmetic';

/** A shop's reviews as whole numbers, so that a mean of 4.296 is never taken for 4.3. */
export interface Ratings {
  count: number;
  starSum: number;
}

// Goals are in tenths of a star: 43 is 4.3.
const TOP_GOAL = 50;
/** A goal is set at most this far above the mean, so its bar starts here. */
const RUN_UP = 2;

export const meanOf = ({ count, starSum }: Ratings): number | null =>
  count === 0 ? null : starSum / count;

const meanTenths = ({ count, starSum }: Ratings) => (starSum * 10) / count;

/** The highest goal that the mean has reached. */
export const levelReached = (ratings: Ratings): number => Math.floor(meanTenths(ratings));

/** The first goal, or the current one stepped up until it is above the mean. It never falls. */
export function nextGoal(current: number | null, ratings: Ratings): number | null {
  if (ratings.count === 0) return current;
  const goal =
    current === null
      ? Math.ceil(meanTenths(ratings)) + 1
      : Math.max(current, levelReached(ratings) + 1);
  return Math.min(goal, TOP_GOAL);
}

/** Null where no number is enough: one lower review keeps a mean under 5.0 for ever. */
export function fiveStarsNeeded(goal: number, { count, starSum }: Ratings): number | null {
  const shortfall = goal * count - starSum * 10;
  if (shortfall <= 0) return 0;
  return goal === TOP_GOAL ? null : Math.ceil(shortfall / (TOP_GOAL - goal));
}

/** From 0 to 1. */
export const goalProgress = (goal: number, ratings: Ratings): number =>
  clamp(1 - (goal - meanTenths(ratings)) / RUN_UP, 0, 1);

/** Cut to two decimals: rounding would show 4.30 beside a goal of 4.3 that is still ahead. */
export const shownMean = ({ count, starSum }: Ratings): number | null =>
  count === 0 ? null : Math.floor((starSum * 100) / count) / 100;
