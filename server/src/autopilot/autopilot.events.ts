import type { EventKind } from '../common/jobs/declarations';
import type { AboutReview } from '../reviews/reviews.events';

/** A new review has been screened, and has autopilot's flag if it is under the threshold. */
export const newReviewSorted: EventKind<AboutReview> = { event: 'new-review-sorted' };
