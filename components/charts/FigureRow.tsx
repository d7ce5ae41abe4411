import { View } from 'react-native';
import { Text, type TextTone } from '../Text';
import { Figure } from './Figure';

interface Props {
  figures: { label: string; value: string; tone?: TextTone }[];
}

/** Two or three figures side by side, each over its label. */
export function FigureRow({ figures }: Props) {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, ...figure }) => (
        <View key={label} accessible className="flex-1">
          <Figure {...figure} variant="title" centred />
          <Text variant="caption" tone="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
