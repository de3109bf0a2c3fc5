import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { I18nProvider } from '@/i18n/I18nProvider';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(props: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>) {
  const onSelect = jest.fn();
  render(<NativeDateTimePicker {...props} title="Start" onSelect={onSelect} onDismiss={jest.fn()} />, {
    wrapper: I18nProvider,
  });
  return { onSelect };
}

function getSystemPickerProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByProps({ themeVariant: 'light' }).props;
}

async function confirmSystemPicker(date: Date) {
  if (Platform.OS === 'android') return getSystemPickerProps().onValueChange(event, date);
  fireEvent(screen.UNSAFE_getByProps({ themeVariant: 'light' }), 'valueChange', event, date);
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it("opens at the given time in UTC, whatever the device's zone", () => {
  renderPicker({ mode: 'time', value: '14:30' });

  const { value, timeZoneName } = getSystemPickerProps();

  expect([value.getUTCHours(), value.getUTCMinutes(), timeZoneName]).toEqual([14, 30, 'UTC']);
});

it('allows the whole of the minimum date', () => {
  renderPicker({ mode: 'date', value: '2027-02-09', minimumDate: '2027-01-12' });

  expect(getSystemPickerProps().minimumDate).toEqual(new Date(2027, 0, 12));
});

it.each([
  ['date', '2027-02-09', new Date(2027, 1, 10, 0, 5), '2027-02-10'],
  ['time', '14:30', new Date('2001-01-10T00:05:00Z'), '00:05'],
] as const)('returns the picked %s as a wall-clock value', async (mode, value, pickedDate, expected) => {
  const { onSelect } = renderPicker({ mode, value });

  await confirmSystemPicker(pickedDate);

  expect(onSelect).toHaveBeenCalledWith(expected);
});
