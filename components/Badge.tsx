import { clsx } from 'clsx';
import { View } from 'react-native';
import { moods, type Mood } from './moods';
import { Text } from './Text';

export function Badge({ label, mood = 'neutral' }: { label: string; mood?: Mood }) {
  const { ground, tone } = moods[mood];
  return (
    <View className={clsx('max-w-full self-start rounded-lg px-2 py-0.5', ground)}>
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
