import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Review } from '@shopbell/shared/api/reviews';
import { Monogram } from '../../../components/Monogram';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Byline } from '../Byline';
import { ReviewBadges } from './ReviewBadges';

interface Props {
  review: Review;
  onPressIn: () => void;
  onPress: () => void;
}

export function ReviewRow({ review, ...presses }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable testID="review-row" className="flex-row gap-3 py-3.5" {...presses}>
      <Monogram name={review.author} />
      <View className="flex-1 gap-1">
        <Byline review={review} />
        <Text variant="small" tone={review.text ? 'strong' : 'muted'} numberOfLines={3}>
          {review.text.replace(/\s*\n\s*/g, ' ') || t('reviews.ratingOnly')}
        </Text>
        <ReviewBadges review={review} />
      </View>
    </Touchable>
  );
}
