import { SystemPickerField, type SystemPickerProps } from './SystemPickerField';

/** Picks a time on the wall clock, as `HH:mm`. */
export function TimeField(props: Omit<SystemPickerProps, 'mode' | 'earliest'>) {
  return <SystemPickerField mode="time" {...props} />;
}
