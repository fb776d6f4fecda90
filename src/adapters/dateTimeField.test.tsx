import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeField } from './dateTimeField';
import { BERLIN_SETTINGS } from '../../dev/testing/scheduleBuilders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open;
const onChange = jest.fn();

/** Returns the props of iOS's inline picker, or of the dialog that a press opens on Android. */
function openPicker() {
  if (Platform.OS === 'ios') {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }
  fireEvent.press(screen.getByRole('button', { name: 'Starts, 08:00' }));
  return openDialog.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <NativeDateTimeField
      label="Starts"
      mode="time"
      value={Date.UTC(2027, 6, 1, 8)}
      settings={BERLIN_SETTINGS}
      onChange={onChange}
    />,
  );
});

it('opens no dialog before it is pressed', () => {
  expect(openDialog).not.toHaveBeenCalled();
});

it('passes the picker an instant and the zone to show it in', () => {
  expect(openPicker()).toMatchObject({
    mode: 'time',
    value: new Date('2027-07-01T06:00Z'),
    timeZoneName: 'Europe/Berlin',
  });
});

it('reports the selection as a clock time in that zone', () => {
  openPicker().onValueChange({}, new Date('2027-07-01T07:30Z'));

  expect(onChange).toHaveBeenCalledWith(Date.UTC(2027, 6, 1, 9, 30));
});
