import { Text } from '../Text';
import { InputField, type InputFieldProps } from './InputField';

export function AmountField({ unit, ...field }: InputFieldProps & { unit: string }) {
  return (
    <InputField
      {...field}
      inputMode="decimal"
      returnKeyType="done"
      trailing={
        <Text variant="small" tone="muted" className="-ml-2 pr-3">
          {unit}
        </Text>
      }
    />
  );
}
