import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useKeepInView } from './useKeepInView';

/** Underlined tabs that divide one screen. */
export function PageTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { rowRef, measure } = useKeepInView(value);
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="grow px-gutter"
    >
      <View role="tablist" aria-label={label} className="grow flex-row gap-5 border-b border-rule">
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              onLayout={measure(option.value)}
              className={clsx(
                '-mb-px min-h-11 min-w-11 items-center justify-center border-b-2',
                selected ? 'border-brand' : 'border-transparent',
              )}
            >
              <Text variant="small" weight="semibold" tone={selected ? 'brand' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
