import type { ChoiceProps } from '../choices';
import { OptionSheet } from '../overlays/OptionSheet';
import { useOverlay } from '../overlays/useOverlay';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function SelectField<Value extends string | number>({
  hint,
  error,
  ...choice
}: FieldProps & ChoiceProps<Value>) {
  const [sheet, openSheet] = useOverlay();
  const shown =
    choice.options.find(option => option.value === choice.value)?.label ?? choice.value?.toString();
  return (
    <>
      <PickerField
        label={choice.label}
        hint={hint}
        error={error}
        shown={shown}
        onPress={openSheet}
      />
      <OptionSheet {...choice} {...sheet} />
    </>
  );
}
