import type { FakeReview, ReviewQuirks } from './review-book';

const STARS = ['STAR_RATING_UNSPECIFIED', 'ONE', 'TWO', 'THREE', 'FOUR', 'FIVE'];

function mixed(
  original: string,
  translation: string | null | undefined,
  quirks: ReviewQuirks,
): string {
  if (!translation) return original;
  return {
    translationFirst: `(Translated by Google) ${translation}\n\n(Original)\n${original}`,
    originalFirst: `${original}\n\n(Translated by Google)\n${translation}`,
    translationOnly: `(Translated by Google) ${translation}`,
  }[quirks.translationForm];
}

const timestamp = (time: Date) => time.toISOString().replace('Z', '000Z');

export function wireReply(review: FakeReview, quirks: ReviewQuirks): object | undefined {
  if (!review.reply) return undefined;
  const state = review.replyModeration?.toUpperCase() ?? 'APPROVED';
  return {
    comment: mixed(review.reply, review.replyTranslation, quirks),
    updateTime: timestamp(review.repliedAt),
    reviewReplyState: state,
    policyViolation: state === 'REJECTED' ? (review.replyViolation ?? 'REPETITIVE') : undefined,
  };
}

export function wireReview(locationName: string, review: FakeReview, quirks: ReviewQuirks): object {
  return {
    name: `${locationName}/reviews/${review.externalId}`,
    reviewId: review.externalId,
    reviewer: review.author
      ? { displayName: review.author }
      : { displayName: 'A Google User', isAnonymous: true },
    starRating: STARS[review.stars],
    comment: review.comment ? mixed(review.comment, review.translation, quirks) : undefined,
    createTime: timestamp(review.createdAt),
    updateTime: timestamp(review.updatedAt),
    reviewReply: wireReply(review, quirks),
  };
}
