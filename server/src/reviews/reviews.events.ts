import type { EventKind } from '../common/jobs/declarations';
import type { AboutShop } from '../shops/shops.events';

export interface AboutReview extends AboutShop {
  reviewId: string;
}

/** A review written since the shop was first linked. Backlog raises none. */
export const reviewArrived: EventKind<AboutReview> = { event: 'review-arrived' };
/** The reviewer changed the stars or the text. Its verdict and translation have been cleared. */
export const reviewEdited: EventKind<AboutReview> = { event: 'review-edited' };
/** A new or edited review got a flag where it had none. */
export const reviewFlagged: EventKind<AboutReview> = { event: 'review-flagged' };
export const replyRejected: EventKind<AboutReview> = { event: 'reply-rejected' };
export const firstImportEnded: EventKind<AboutShop> = { event: 'first-import-ended' };
/** The first import ended, or reviews have been added, changed or deleted since. Never in mid-import. */
export const ratingsChanged: EventKind<AboutShop> = { event: 'ratings-changed' };
