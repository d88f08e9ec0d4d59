import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const field = () => <DateField label="From" value="2027-03-14" max="2027-03-31" onChange={onChange} />;

const openPicker = () => {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  fireEvent.press(screen.getByRole('button', { name: /^From: / }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
};

beforeEach(() => jest.clearAllMocks());

test('the picker gets local noon, and its answer is read as the local day', () => {
  render(field());
  const picker = openPicker();
  expect([picker.value, picker.maximumDate]).toEqual([new Date(2027, 2, 14, 12), new Date(2027, 2, 31, 12)]);

  picker.onValueChange({}, new Date(2027, 2, 20, 23, 59));
  picker.onValueChange({}, new Date(2027, 2, 21, 0, 1));
  expect(onChange.mock.calls).toEqual([['2027-03-20'], ['2027-03-21']]);
});

test('it does not listen to the event that also fires on cancel', () => {
  render(field());
  expect(openPicker().onChange).toBeUndefined();
});

test('Android’s picker opens once for a tap, and never for a render', () => {
  render(field());
  openPicker();
  screen.rerender(field());

  const isAndroid = Platform.OS === 'android';
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(isAndroid ? 0 : 1);
});
