import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { BareInput } from './BareInput';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface InputFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Inside the box, after the text: a unit or a button. */
  trailing?: ReactNode;
}

export function InputField({
  label,
  hint,
  error,
  onChange,
  onBlur,
  trailing,
  ...input
}: InputFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={fieldBox({ error, focused })}>
        <BareInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx('px-4 py-3', input.multiline && 'min-h-28 leading-[22px]')}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
