import { useState } from 'react';
import type { ChoiceProps } from '../choices';
import { OptionSheet } from '../overlays/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function SelectField<Value extends string | number>({
  hint,
  error,
  ...choice
}: FieldProps & ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown =
    choice.options.find(option => option.value === choice.value)?.label ?? choice.value?.toString();
  return (
    <>
      <PickerField
        label={choice.label}
        hint={hint}
        error={error}
        shown={shown}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
