import type { Moderation } from '@shopbell/shared/api/reviews';
import { originalText } from './original-text';

export interface GoogleReply {
  text: string;
  updatedAt: Date;
  moderation: Moderation;
  /** Why it was rejected, such as `REPETITIVE`. */
  violation: string | null;
}

export interface GoogleReview {
  externalId: string;
  stars: number;
  /** Empty if the reviewer gave only stars. */
  text: string;
  /** Empty for an anonymous reviewer. */
  author: string;
  createdAt: Date;
  updatedAt: Date;
  reply: GoogleReply | null;
}

export interface WireReply {
  comment?: string;
  updateTime: string;
  reviewReplyState?: string;
  policyViolation?: string;
}

export interface WireReview {
  reviewId: string;
  starRating?: string;
  comment?: string;
  reviewer?: { displayName?: string; isAnonymous?: boolean };
  createTime: string;
  updateTime?: string;
  reviewReply?: WireReply;
}

const STARS: Record<string, number> = { ONE: 1, TWO: 2, THREE: 3, FOUR: 4, FIVE: 5 };
const MODERATION: Record<string, Moderation> = { PENDING: 'pending', REJECTED: 'rejected' };

/** PostgreSQL refuses NUL and alters half a surrogate pair, which would then look like an edit. */
const storable = (text = ''): string => text.replaceAll('\0', '').toWellFormed();

export function readReply(reply: WireReply): GoogleReply {
  // Replies from before Google began to moderate them carry no state.
  const moderation = MODERATION[reply.reviewReplyState ?? ''] ?? 'approved';
  return {
    text: originalText(storable(reply.comment)),
    updatedAt: new Date(reply.updateTime),
    moderation,
    violation: moderation === 'rejected' ? (reply.policyViolation ?? null) : null,
  };
}

/** Null for a review without a rating, which can be neither counted nor answered in its tone. */
export function readReview(review: WireReview): GoogleReview | null {
  const stars = STARS[review.starRating ?? ''];
  if (!stars) return null;
  const { displayName, isAnonymous } = review.reviewer ?? {};
  return {
    externalId: review.reviewId,
    stars,
    text: originalText(storable(review.comment)),
    author: isAnonymous ? '' : storable(displayName),
    createdAt: new Date(review.createTime),
    updatedAt: new Date(review.updateTime ?? review.createTime),
    reply: review.reviewReply ? readReply(review.reviewReply) : null,
  };
}
