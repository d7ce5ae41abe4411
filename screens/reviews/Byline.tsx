import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@shopbell/shared/api/reviews';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

/** Who wrote a review, when, and with how many stars. */
export function Byline({ review }: { review: Pick<Review, 'author' | 'createdAt' | 'stars'> }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {review.author || t('reviews.anonymous')}
        </Text>
        <Text variant="caption" tone="muted">
          {formats.ago(review.createdAt)}
        </Text>
      </View>
      <Stars count={review.stars} />
    </View>
  );
}
