import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

/** Returns the props that the library's picker receives. */
async function renderDatePicker(handlers = {}) {
  await render(
    <DatePicker
      value="2027-01-02"
      maximumDate="2027-01-07"
      onSelect={jest.fn()}
      onDismiss={jest.fn()}
      {...handlers}
    />,
  );
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

it('opens on local noon of the value', async () => {
  const { value } = await renderDatePicker();

  expect(value).toEqual(new Date('2027-01-02T12:00:00'));
});

it('allows the whole of the maximum date', async () => {
  const { maximumDate } = await renderDatePicker();

  expect(maximumDate).toEqual(new Date('2027-01-07T23:59:59.999'));
});

it('reports the local date of the picked instant', async () => {
  const onSelect = jest.fn();
  const { onValueChange } = await renderDatePicker({ onSelect });

  onValueChange({}, new Date('2026-12-31T23:30:00'));

  expect(onSelect).toHaveBeenCalledWith('2026-12-31');
});

it('closes after a selection only on Android', async () => {
  const onDismiss = jest.fn();
  const { onValueChange } = await renderDatePicker({ onDismiss });

  onValueChange({}, new Date('2026-12-31T12:00:00'));

  expect(onDismiss).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('reports a dismissal', async () => {
  const onDismiss = jest.fn();
  const pickerProps = await renderDatePicker({ onDismiss });

  pickerProps.onDismiss();

  expect(onDismiss).toHaveBeenCalled();
});
