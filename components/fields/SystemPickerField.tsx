import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface SystemPickerProps extends FieldProps {
  mode: 'date' | 'time';
  /** Empty until something is picked. */
  value: string;
  onChange: (value: string) => void;
  earliest?: string;
}

const modes = {
  date: {
    icon: CalendarDays,
    pattern: 'YYYY-MM-DD',
    toDate: (day: string) => moment(day).toDate(),
    parts: { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' },
  },
  time: {
    icon: Clock,
    pattern: 'HH:mm',
    // On a day when no clocks changed, so that every time exists.
    toDate: (time: string) => moment(`2001-01-10T${time}`).toDate(),
    parts: { hour: 'numeric', minute: '2-digit' },
  },
} as const;

/** Android's dialog, or iOS's wheels under the field: a second modal could not open over a sheet. */
export function SystemPickerField({
  mode,
  value,
  onChange,
  earliest,
  ...field
}: SystemPickerProps) {
  const { language } = useTranslation().i18n;
  const [wheelsShown, setWheelsShown] = useState(false);
  const { icon, pattern, toDate, parts } = modes[mode];
  const start = value || earliest || moment().startOf('hour').format(pattern);
  const picker = {
    mode,
    value: toDate(start),
    minimumDate: earliest ? toDate(earliest) : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(moment(picked).format(pattern)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheels report only movement, so where they start counts as picked.
    if (!value) onChange(start);
    setWheelsShown(!wheelsShown);
  }

  return (
    <View>
      <PickerField
        {...field}
        icon={icon}
        shown={value ? toDate(value).toLocaleString(language, parts) : undefined}
        onPress={open}
      />
      {wheelsShown ? <DateTimePicker {...picker} display="spinner" locale={language} /> : null}
    </View>
  );
}
