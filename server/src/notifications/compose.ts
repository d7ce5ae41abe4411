import type { NotificationKind } from '@shopbell/shared/api/notifications';
import { isDaytime } from '../common/shop-time';
import type { ReviewEntity } from '../reviews/entities/review.entity';
import type { ShopEntity } from '../shops/entities/shop.entity';
import type { NoticeEntity } from './entities/notice.entity';
import type { Message } from './entities/notification.entity';

type Review = Pick<
  ReviewEntity,
  'id' | 'answered' | 'repliedBy' | 'flagReason' | 'replyModeration'
>;

/** How things stand now, which may be hours after a notice was raised. */
export interface Situation {
  shop: ShopEntity;
  /** Those of the subjects that are reviews and still exist, by id. */
  reviews: Map<string | null, Review>;
}

const arrivals: NotificationKind[] = ['new_review', 'review_flagged', 'review_below_threshold'];
const setbacks: NotificationKind[] = [
  'review_worsened',
  'reply_rejected',
  'link_broken',
  'link_taken_over',
  'post_failed',
  'post_rejected',
];

const isOpenComplaint = (review?: Review) =>
  review?.answered === false &&
  (review.flagReason === 'one_star' || review.flagReason === 'complaint');

function stillHolds(kind: NotificationKind, subjectId: string | null, now: Situation): boolean {
  const review = now.reviews.get(subjectId);
  // A flag has a notice of its own, unless the review came with a reply.
  if (kind === 'new_review' && review?.flagReason) return review.answered && !review.repliedBy;
  if (arrivals.includes(kind) || kind === 'review_worsened') return review !== undefined;
  if (kind === 'reply_reminder') return review?.answered === false;
  if (kind === 'reply_rejected') return review?.replyModeration === 'rejected';
  if (kind === 'link_broken') return now.shop.linkState === 'broken';
  if (kind === 'link_stalled') return now.shop.linkState === 'stalled';
  if (kind === 'link_taken_over') return now.shop.linkState === 'unlinked';
  return true;
}

/** Complaints and failures are urgent, until someone has dealt with them. */
export function isUrgent({ kind, subjectIds }: Message, now: Situation): boolean {
  if (kind === 'review_flagged' || kind === 'morning_bundle')
    return subjectIds.some(id => isOpenComplaint(now.reviews.get(id)));
  return setbacks.includes(kind) && stillHolds(kind, subjectIds[0] ?? null, now);
}

function bundle(kind: NotificationKind, notices: NoticeEntity[], now: Situation): Message[] {
  const subjectIds = [...new Set(notices.flatMap(notice => notice.subjectId ?? []))];
  if (subjectIds.length === 0) return [];
  const complaints = subjectIds.filter(id => isOpenComplaint(now.reviews.get(id))).length;
  return [{ kind, subjectIds, figures: { reviews: subjectIds.length, complaints } }];
}

/** The same news raised twice in a night is told once. */
function oneByOne(notices: NoticeEntity[]): Message[] {
  const distinct = new Map(notices.map(notice => [`${notice.kind} ${notice.subjectId}`, notice]));
  return [...distinct.values()].map(({ kind, subjectId, figures }) => ({
    kind,
    subjectIds: subjectId ? [subjectId] : [],
    figures,
  }));
}

/** What to tell a shop's people about the notices that are due. */
export function compose(due: NoticeEntity[], now: Situation): Message[] {
  const notices = due.filter(({ kind, subjectId }) => stillHolds(kind, subjectId, now));
  const isReminder = ({ kind }: NoticeEntity) => kind === 'reply_reminder';
  const cameOvernight = ({ kind, dueAt }: NoticeEntity) =>
    arrivals.includes(kind) && !isDaytime(now.shop.timeZone, dueAt);
  return [
    ...bundle('morning_bundle', notices.filter(cameOvernight), now),
    ...bundle('reply_reminder', notices.filter(isReminder), now),
    ...oneByOne(notices.filter(notice => !cameOvernight(notice) && !isReminder(notice))),
  ];
}
