import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './choices';
import { useKeepInView } from './useKeepInView';

/** A row of filters that scrolls out to the screen's edges. */
export function ChipBar<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { rowRef, measure } = useKeepInView(value);
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter -my-2 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter py-2"
    >
      {options.map(option => (
        <View key={String(option.value)} onLayout={measure(option.value)}>
          <Chip
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
