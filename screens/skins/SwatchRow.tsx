import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ChoiceProps } from '../../components/choices';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Touchable } from '../../components/Touchable';

export function SwatchRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  colorOf,
}: ChoiceProps<Value> & { colorOf: (value: Value) => string }) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className="w-1/5 items-center"
          >
            <View
              className={clsx(
                'h-11 w-11 rounded-full border-2 p-[3px]',
                option.value === value ? 'border-strong' : 'border-transparent',
              )}
            >
              <View
                className="grow rounded-full border border-rule"
                style={{ backgroundColor: colorOf(option.value) }}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
