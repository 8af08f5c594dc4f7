import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const morning = new Date(2026, 5, 1, 9);
const noon = new Date(2026, 5, 1, 12);
const evening = new Date(2026, 5, 1, 18);
const onConfirm = jest.fn();
const onCancel = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function renderPicker(props) {
  render(
    <DatePicker
      mode="datetime"
      title="When"
      value={morning}
      onConfirm={onConfirm}
      onCancel={onCancel}
      {...props}
    />,
    { wrapper: PaperProvider },
  );
}

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

const driver = {
  android: {
    choose(date) {
      getDialog().onValueChange({}, morning);
      expect(getDialog().mode).toBe('time');
      getDialog().onValueChange({}, date);
    },
    dismiss: () => getDialog().onDismiss(),
  },
  ios: {
    choose(date) {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByText('Done'));
    },
    dismiss: () => fireEvent.press(screen.getByLabelText('Close sheet')),
  },
}[Platform.OS];

test('confirms the chosen date and time once', () => {
  renderPicker();
  driver.choose(noon);
  expect(onConfirm.mock.calls).toEqual([[noon]]);
});

test('limits the time to maximumDate', () => {
  renderPicker({ maximumDate: noon });
  driver.choose(evening);
  expect(onConfirm).toHaveBeenCalledWith(noon);
});

test('dismissing cancels', () => {
  renderPicker();
  driver.dismiss();
  expect(onCancel).toHaveBeenCalledTimes(1);
});
