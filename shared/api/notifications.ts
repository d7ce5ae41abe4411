export type NotificationKind =
  | 'new_review'
  | 'review_flagged'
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
