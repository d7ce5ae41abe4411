import type { ErrorKind } from '@shopbell/shared/api/errors';
import { replyErrors } from '@shopbell/shared/api/replies';
import type { GoogleReview } from '../integrations/google/google-review';
import type { ReviewEntity } from '../reviews/entities/review.entity';
import { isSameReply } from '../reviews/same-reply';
import type { ReplyWriteEntity } from './entities/reply-write.entity';

export interface ReplyOrder extends Pick<
  ReplyWriteEntity,
  'reviewId' | 'action' | 'text' | 'repliedBy' | 'repliedByUserId'
> {
  /** The version of the review that the text answers. */
  reviewVersion?: number;
  /** The reply that an edit or a deletion is meant for. By default, the one that we last saw. */
  shownReply?: string;
  /** Runs last of all before the call, in a transaction, and stops it by throwing. */
  assertWanted?: () => Promise<void>;
}

type Known = Pick<ReviewEntity, 'stars' | 'text' | 'version' | 'replyText'>;

export const holdsText = ({ reply }: GoogleReview, text: string | null): boolean =>
  isSameReply(reply?.text ?? null, text);

/** Google already shows what the order asks for. A rejected text may be offered again. */
export const isFulfilled = ({ text }: ReplyOrder, found: GoogleReview): boolean =>
  holdsText(found, text) && found.reply?.moderation !== 'rejected';

/** Why an order must not be written, given the review as we knew it and as Google holds it now. */
export function objectionTo(
  order: ReplyOrder,
  known: Known,
  found: GoogleReview,
): ErrorKind | undefined {
  const { action, reviewVersion = known.version, shownReply = known.replyText } = order;
  if (action === 'send') {
    if (found.reply && found.reply.moderation !== 'rejected') return replyErrors.already_answered;
  } else if (!found.reply || !holdsText(found, shownReply)) {
    return replyErrors.reply_changed;
  }
  const unchanged =
    reviewVersion === known.version && found.stars === known.stars && found.text === known.text;
  return unchanged || action === 'delete' ? undefined : replyErrors.review_changed;
}
