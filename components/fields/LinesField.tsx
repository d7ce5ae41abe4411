import { InputField, type InputFieldProps } from './InputField';

interface Props extends Omit<InputFieldProps, 'value' | 'onChange'> {
  value: string[];
  onChange: (lines: string[]) => void;
}

/** A short list, typed one entry to a line. */
export function LinesField({ value, onChange, ...input }: Props) {
  return (
    <InputField
      {...input}
      multiline
      value={value.join('\n')}
      onChange={text => onChange(text.split('\n'))}
    />
  );
}
