import { View } from 'react-native';
import { Text, type TextTone } from '../Text';

interface Props {
  label: string;
  value: string;
  detail?: string;
  tone?: TextTone;
}

/** A label with its figure at the right. Only a very long figure moves to a line of its own. */
export function FactRow({ label, value, detail, tone }: Props) {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="grow basis-20">{label}</Text>
        <Text weight="bold" tone={tone} className="ml-auto shrink">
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
