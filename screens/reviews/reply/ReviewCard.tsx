import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBlank } from '@shopbell/shared/text';
import { Card } from '../../../components/Card';
import { Monogram } from '../../../components/Monogram';
import { Text } from '../../../components/Text';
import type { KnownReview } from '../../../hooks/reviews/useReview';
import { useReviewTranslation } from '../../../hooks/reviews/useReviewTranslation';
import { Byline } from '../Byline';
import { CardTranslation } from './CardTranslation';
import { FlagNotice } from './FlagNotice';

export function ReviewCard({ review }: { review: KnownReview }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Monogram name={review.author} />
        <View className="flex-1">
          <Byline review={review} />
        </View>
      </View>
      {isBlank(review.text) ? (
        <Text tone="muted">{t('reviews.ratingOnly')}</Text>
      ) : (
        <ReviewText review={review} />
      )}
      <FlagNotice review={review} />
    </Card>
  );
}

/** French puts a space before these marks, where a line must not break. */
const bindPunctuation = (text: string) => text.replace(/ (?=[!?:;»])/g, '\u00a0');

function ReviewText({ review }: { review: KnownReview }) {
  const { t } = useTranslation();
  const { translated, translateInto } = useReviewTranslation(review);
  return (
    <>
      <Text selectable>{bindPunctuation(review.text)}</Text>
      <CardTranslation
        purpose={t('reply.translation.ofReview')}
        translated={translated}
        onChoose={translateInto}
      />
    </>
  );
}
