import { IdField, Optional, TextField } from '../input/fields';
import { get, post } from './endpoint';
import { PageQuery, type Page } from './page';

export type NotificationKind =
  | 'new_review'
  | 'review_flagged'
  | 'review_below_threshold'
  | 'review_worsened'
  | 'morning_bundle'
  | 'reply_reminder'
  | 'reply_rejected'
  | 'backlog_imported'
  | 'link_broken'
  | 'link_stalled'
  | 'link_taken_over'
  | 'post_failed'
  | 'post_rejected'
  | 'post_awaiting_approval'
  | 'listing_changed';

export interface Notification {
  id: string;
  userId: string;
  shopId: string;
  shopName: string;
  kind: NotificationKind;
  /** The one review or post that it is about, if there is one. */
  subjectId: string | null;
  /** In the reader's display language. */
  body: string;
  sentAt: string;
  seen: boolean;
}

/** An event of the live stream. A heartbeat only shows that the connection holds. */
export type LiveSignal = 'collect' | 'heartbeat';

export class CollectInput {
  @TextField({ max: 100 }) deviceId!: string;
}

export class SeenInput {
  /** Without it, all of them. */
  @Optional() @IdField() id?: string;
}

export const notificationsApi = {
  list: get('/notifications', PageQuery).returns<Page<Notification>>(),
  unseen: get('/notifications/unseen').returns<{ count: number }>(),
  markSeen: post('/notifications/seen', SeenInput).returnsNothing(),
  /** Hands each unseen notification of the last day to each device once, oldest first. */
  collect: post('/notifications/collect', CollectInput).returns<{ items: Notification[] }>(),
  /** Streams a `LiveSignal` at a time. */
  listen: post('/notifications/listen').returns<object>(),
};
