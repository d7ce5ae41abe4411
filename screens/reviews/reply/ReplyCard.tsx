import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import type { TextLanguage } from '@shopbell/shared/languages';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { MarkedText } from '../../../components/editor/MarkedText';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../contexts/AccountContext';
import { useReplyKeywords } from '../../../hooks/keywords/useReplyKeywords';
import { useTranslated } from '../../../hooks/reviews/useTranslated';
import { useFormats } from '../../../hooks/useFormats';
import { CardTranslation } from './CardTranslation';

function senderOf({ repliedBy, repliedByEmail }: ReviewDetail, ownEmail: string) {
  if (repliedBy !== 'user') return repliedBy ?? 'google';
  if (!repliedByEmail) return 'formerUser';
  return repliedByEmail === ownEmail ? 'you' : 'colleague';
}

/** The reply that Google holds: who sent it, when, and whether it is public yet. */
export function ReplyCard({ review }: { review: ReviewDetail }) {
  const { t } = useTranslation();
  const { dateTime } = useFormats();
  const { matcher } = useReplyKeywords();
  const sender = senderOf(review, useAccount().user.email);
  const [to, translateInto] = useState<TextLanguage>();
  const text = review.replyText ?? '';
  const translated = useTranslated(
    { text, to: to ?? review.lang, reviewId: review.id },
    { wanted: to !== undefined },
  );
  const pending = review.replyModeration === 'pending';

  return (
    <Card className="gap-2.5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="section">
            {t('reply.published.title')}
          </Text>
          <Badge
            mood={pending ? 'caution' : 'positive'}
            label={t(pending ? 'reviews.states.pending' : 'reply.published.live')}
          />
        </View>
        <Text variant="caption" tone="muted">
          {t(`reply.published.by.${sender}`, { email: review.repliedByEmail })}
          {review.repliedAt ? ` · ${dateTime(review.repliedAt)}` : null}
        </Text>
      </View>
      <MarkedText selectable text={text} matcher={matcher} />
      <CardTranslation
        purpose={t('reply.translation.ofReply')}
        translated={to && translated}
        onChoose={translateInto}
      />
    </Card>
  );
}
