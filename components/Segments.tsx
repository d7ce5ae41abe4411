import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A few short options side by side. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value> & { disabled?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-sunken">
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow p-[3px]"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[11px] border px-[5px]',
                selected
                  ? 'border-surface bg-surface dark:border-muted'
                  : 'border-sunken bg-sunken',
              )}
            >
              <Text
                variant="small"
                weight="semibold"
                tone={selected ? 'strong' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
