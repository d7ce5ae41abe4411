import { StackActions } from '@react-navigation/native';
import type { Notification } from '@shopbell/shared/api/notifications';
import type { StackParams } from './types';

const push = <Name extends keyof StackParams>(name: Name, params?: StackParams[Name]) =>
  StackActions.push(name, params);

/** Opens what a notification is about, on top of the screen in front, which keeps its state. */
export function pushSubjectOf({ kind, subjectId }: Notification) {
  switch (kind) {
    case 'new_review':
    case 'review_flagged':
    case 'review_below_threshold':
    case 'morning_bundle':
    case 'review_worsened':
    case 'reply_reminder':
    case 'reply_rejected':
    case 'backlog_imported':
      if (subjectId) return push('Reply', { reviewId: subjectId });
      return push('Reviews', { filter: kind === 'reply_reminder' ? 'unanswered' : 'all' });
    case 'link_broken':
    case 'link_stalled':
    case 'link_taken_over':
      return push('GoogleLink');
    case 'post_failed':
    case 'post_rejected':
    case 'post_awaiting_approval':
      return subjectId ? push('Post', { postId: subjectId }) : push('Posts');
    case 'listing_changed':
      return push('ChangeAlerts');
  }
}
