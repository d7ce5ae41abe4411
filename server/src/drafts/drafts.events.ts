import type { EventKind } from '../common/jobs/declarations';
import type { AboutReview } from '../reviews/reviews.events';
import type { AboutShop } from '../shops/shops.events';

export const voiceChanged: EventKind<AboutShop> = { event: 'voice-changed' };
/** A draft that nobody has touched no longer keeps to the shop's settings. */
export const draftOutdated: EventKind<AboutReview> = { event: 'draft-outdated' };
/** The first attempt to judge and draft a new review has ended, well or not. */
export const newReviewScreened: EventKind<AboutReview> = { event: 'new-review-screened' };
/** A job has judged and drafted a review, as far as the model let it. */
export const preparationEnded: EventKind<Pick<AboutReview, 'reviewId'>> = {
  event: 'preparation-ended',
};
