import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useCelebration } from '../../hooks/analytics/useCelebration';
import { useFormats } from '../../hooks/useFormats';

const starSizes = [16, 22, 32, 22, 16];
const STAR_INTERVAL = 110;

export function GoalCelebration({
  reached,
  next,
}: {
  reached: number | null;
  next: number | null;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { goal, dismiss } = useCelebration(reached);
  if (goal === undefined) return null;
  return (
    <View role="status" className="items-center gap-1 rounded-card bg-caution-soft p-5">
      <View className="mb-1 flex-row items-center gap-1.5">
        {starSizes.map((size, place) => (
          <Animated.View key={place} entering={ZoomIn.delay(place * STAR_INTERVAL)}>
            <Icon glyph={Star} tone="star" size={size} filled />
          </Animated.View>
        ))}
      </View>
      <Text role="heading" variant="section" className="text-center">
        {t('home.goal.reached', { goal: formats.decimal(goal, 1) })}
      </Text>
      {next !== null && next > goal && (
        <Text variant="small" tone="caution" className="text-center">
          {t('home.goal.next', { goal: formats.decimal(next, 1) })}
        </Text>
      )}
      <IconButton
        icon={X}
        tone="caution"
        label={t('common.close')}
        onPress={dismiss}
        className="absolute right-1 top-1"
      />
    </View>
  );
}
