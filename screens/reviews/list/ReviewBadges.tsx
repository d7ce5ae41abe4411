import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@shopbell/shared/api/reviews';
import { Badge } from '../../../components/Badge';
import { useShop } from '../../../contexts/ShopsContext';
import { useDisplayLanguage } from '../../../hooks/useDisplayLanguage';
import { useLanguageNames } from '../../../hooks/useLanguageNames';

/** Past a month, the review's date says it better than a count of days. */
const OVERDUE_DAYS = { from: 2, to: 30 };

const stateMoods = {
  sending: 'caution',
  rejected: 'danger',
  failed: 'danger',
  pending: 'caution',
  autopilot: 'positive',
  sent: 'positive',
  drafted: 'brand',
  overdue: 'caution',
  unanswered: 'neutral',
} as const;

function stateOf(review: Review, days: number): keyof typeof stateMoods {
  const { replyState, replyModeration, repliedBy, hasDraft, sending } = review;
  if (sending) return 'sending';
  if (replyState === 'failed') return replyModeration === 'rejected' ? 'rejected' : 'failed';
  if (replyState === 'sent') {
    if (replyModeration === 'pending') return 'pending';
    return repliedBy === 'autopilot' ? 'autopilot' : 'sent';
  }
  if (hasDraft) return 'drafted';
  return days >= OVERDUE_DAYS.from && days < OVERDUE_DAYS.to ? 'overdue' : 'unanswered';
}

export function ReviewBadges({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const familiar = [useShop().language, useDisplayLanguage()];
  const days = moment().diff(review.createdAt, 'days');
  const state = stateOf(review, days);
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {review.flagReason && <Badge mood="danger" label={t(`reviews.flags.${review.flagReason}`)} />}
      <Badge mood={stateMoods[state]} label={t(`reviews.states.${state}`, { days })} />
      {!familiar.includes(review.lang) && <Badge label={titleOf(review.lang)} />}
    </View>
  );
}
