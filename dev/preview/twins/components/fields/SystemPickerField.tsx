import { View } from 'react-native';
import { fieldBox, FieldFrame } from '../../../../../components/fields/FieldFrame';
import type { SystemPickerProps } from '../../../../../components/fields/SystemPickerField';

export function SystemPickerField({
  mode,
  value,
  onChange,
  earliest,
  ...field
}: SystemPickerProps) {
  return (
    <FieldFrame {...field}>
      <View className={fieldBox(field)}>
        <input
          type={mode}
          aria-label={field.label}
          value={value}
          min={earliest}
          onChange={event => onChange(event.target.value)}
          className="min-w-0 flex-1 self-stretch px-4 font-text text-[15px] text-strong"
          style={{ background: 'none', colorScheme: 'light dark' }}
        />
      </View>
    </FieldFrame>
  );
}
