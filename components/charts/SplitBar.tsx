import { clsx } from 'clsx';
import { View } from 'react-native';
import { FactRow } from './FactRow';

interface Part {
  label: string;
  size: number;
  value: string;
}

const fills = ['bg-brand', 'bg-star'];

/** A whole in two parts, over their legend. */
export function SplitBar({ parts }: { parts: [Part, Part] }) {
  return (
    <View className="gap-2">
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-sunken">
        {parts.map(
          ({ label, size }, place) =>
            size > 0 && <View key={label} className={fills[place]} style={{ flexGrow: size }} />,
        )}
      </View>
      {parts.map(({ label, value }, place) => (
        <View key={label} className="flex-row gap-2">
          <View className={clsx('mt-1.5 h-2.5 w-2.5 rounded-full', fills[place])} />
          <View className="flex-1">
            <FactRow label={label} value={value} />
          </View>
        </View>
      ))}
    </View>
  );
}
