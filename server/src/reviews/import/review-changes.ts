import { hash, randomUUID } from 'node:crypto';
import type { FlagReason } from '@shopbell/shared/api/reviews';
import type { TextLanguage } from '@shopbell/shared/languages';
import { detectLanguage } from '../../common/language/detect-language';
import type { GoogleReply, GoogleReview } from '../../integrations/google/google-review';
import type { ShopEntity } from '../../shops/entities/shop.entity';
import type { ReviewEntity } from '../entities/review.entity';
import { isSameReply } from '../same-reply';

type ReviewChanges = Partial<Omit<ReviewEntity, 'answered'>>;

const unjudged = {
  verdict: null,
  complaintReason: null,
  praised: [],
  criticised: [],
  translation: null,
  translationLang: null,
} satisfies ReviewChanges;

const contentOf = ({ stars, text }: GoogleReview, shopLanguage: TextLanguage) => ({
  ...unjudged,
  stars,
  text,
  lang: detectLanguage(text, shopLanguage),
  isComplaint: stars <= 2 && text !== '',
});

/** A reply that replaces whatever was there, by nobody that we know of. */
export const replyColumns = (reply: GoogleReply | null) =>
  ({
    replyText: reply?.text ?? null,
    repliedAt: reply?.updatedAt ?? null,
    repliedBy: null,
    repliedByUserId: null,
    sendFailure: null,
    ...(reply && { everAnswered: true }),
    ...moderationColumns(reply),
  }) satisfies ReviewChanges;

const moderationColumns = (reply: GoogleReply | null) => ({
  replyModeration: reply?.moderation ?? null,
  replyViolation: reply?.violation ?? null,
  moderationCheckAt: null,
});

export function newReview(found: GoogleReview, shop: ShopEntity, now: Date) {
  const { externalId, author, createdAt, reply } = found;
  const review = {
    ...contentOf(found, shop.language),
    ...replyColumns(reply),
    id: randomUUID(),
    shopId: shop.id,
    externalId,
    author,
    createdAt,
    arrivedAt: now,
    isBacklog: createdAt < (shop.firstLinkedAt ?? now),
  };
  return { ...review, flagReason: flagOnArrival(review) };
}

function flagOnArrival({
  stars,
  isComplaint,
  isBacklog,
}: Pick<ReviewEntity, 'stars' | 'isComplaint' | 'isBacklog'>): FlagReason | null {
  if (stars === 1) return 'one_star';
  // A new review waits for the model's verdict, which backlog doesn't get on arrival.
  return isComplaint && isBacklog ? 'complaint' : null;
}

export function wasEdited(stored: ReviewEntity, found: GoogleReview): boolean {
  const sameText = stored.blankedDigest
    ? stored.blankedDigest === hash('sha256', found.text)
    : stored.text === found.text;
  return !sameText || stored.stars !== found.stars;
}

const hasOtherReply = (stored: ReviewEntity, reply: GoogleReply | null) =>
  !isSameReply(stored.replyText, reply?.text ?? null);

const replyDiffers = (stored: ReviewEntity, reply: GoogleReply | null) =>
  hasOtherReply(stored, reply) || stored.replyModeration !== (reply?.moderation ?? null);

export const isNewRejection = (stored: ReviewEntity, reply: GoogleReply | null): boolean =>
  reply?.moderation === 'rejected' && replyDiffers(stored, reply);

export const differs = (stored: ReviewEntity, found: GoogleReview): boolean =>
  stored.deletedAt !== null ||
  stored.blankedDigest !== null ||
  stored.author !== found.author ||
  wasEdited(stored, found) ||
  replyDiffers(stored, found.reply);

/** A listing can lag, so it is not believed against a reply that we sent or a deletion that we saw. */
export const contradictsUs = (stored: ReviewEntity, listed: GoogleReview): boolean =>
  stored.deletedAt !== null || (stored.repliedBy !== null && replyDiffers(stored, listed.reply));

export function changesTo(
  stored: ReviewEntity,
  found: GoogleReview,
  shopLanguage: TextLanguage,
): ReviewChanges {
  const { text, author, reply } = found;
  return {
    text,
    author,
    deletedAt: null,
    blankedDigest: null,
    ...(wasEdited(stored, found) && {
      ...contentOf(found, shopLanguage),
      version: stored.version + 1,
    }),
    ...(hasOtherReply(stored, reply) ? replyColumns(reply) : moderationColumns(reply)),
  };
}
