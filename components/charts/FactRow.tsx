import { View } from 'react-native';
import { Text, type TextTone } from '../Text';

interface Props {
  label: string;
  value: string;
  detail?: string;
  tone?: TextTone;
}

/** A label with its figure, which moves to a line of its own when both do not fit. */
export function FactRow({ label, value, detail, tone }: Props) {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text weight="bold" tone={tone} className="shrink">
          {value}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
