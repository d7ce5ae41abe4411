import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheels',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.root.findByType('Wheels').props;
}

test('a day stays that day, however late the picker’s time of day', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-10" earliest="2027-03-01" onChange={onChange} />);
  const picker = openPicker(/^Date: Wed, Mar 10, 2027$/);
  expect(picker).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 10),
    minimumDate: new Date(2027, 2, 1),
  });
  picker.onValueChange({}, new Date(2027, 11, 31, 23, 59));
  expect(onChange.mock.calls).toEqual([['2027-12-31']]);
});

test('a time is shown as the reader writes it, and given on the 24-hour clock', () => {
  const onChange = jest.fn();
  render(<TimeField label="Time" value="18:30" onChange={onChange} />);
  openPicker(/^Time: 6:30\sPM$/).onValueChange({}, new Date(2001, 0, 10, 0, 5));
  expect(onChange.mock.calls).toEqual([['00:05']]);
});
