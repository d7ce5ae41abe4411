import { SystemPickerField, type SystemPickerProps } from './SystemPickerField';

/** Picks a calendar day, as `YYYY-MM-DD`. */
export function DateField(props: Omit<SystemPickerProps, 'mode'>) {
  return <SystemPickerField mode="date" {...props} />;
}
