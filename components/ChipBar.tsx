import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './choices';

/** A row of filters that scrolls out to the screen's edges. */
export function ChipBar<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter -my-2 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter py-2"
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
