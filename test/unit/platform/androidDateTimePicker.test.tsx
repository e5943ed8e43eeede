/** The sequence of Android's date and time dialogs. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../../src/shared/platform/dateTimePicker';
import { AndroidDateTimePicker } from '../../../src/shared/platform/native/AndroidDateTimePicker';
import { createPickerProps } from './pickerProps';

const SELECTED_DATE = new Date('2027-03-05T09:00:00Z');
const SELECTED_TIME = new Date('2027-03-05T14:30:00Z');

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props = createPickerProps(overrides);
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function selectValue(value: Date) {
  const nativeEvent = { timestamp: value.getTime(), utcOffset: 0 };
  act(() => getOpenDialog()?.onValueChange?.({ nativeEvent }, value));
}

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockClear().mockReturnValue();
  jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockClear()
    .mockResolvedValue(true);
});

it('confirms after the date dialog in date mode', () => {
  const { onConfirm } = renderPicker({ mode: 'date' });

  selectValue(SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it('opens the time dialog on the selected date in datetime mode', () => {
  renderPicker();

  selectValue(SELECTED_DATE);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: SELECTED_DATE });
});

it('confirms once, after the time dialog, in datetime mode', () => {
  const { onConfirm } = renderPicker();

  selectValue(SELECTED_DATE);
  selectValue(SELECTED_TIME);

  expect(jest.mocked(onConfirm).mock.calls).toEqual([[SELECTED_TIME]]);
});

it('raises a time before minimumDate to minimumDate', () => {
  const minimumDate = new Date('2027-03-05T16:00:00Z');
  const { onConfirm } = renderPicker({ minimumDate });

  selectValue(SELECTED_DATE);
  selectValue(SELECTED_TIME);

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});

it('discards the date when the time dialog is cancelled', () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectValue(SELECTED_DATE);

  getOpenDialog()?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('does not reopen the dialog when its parent renders again', () => {
  renderPicker();

  screen.rerender(<AndroidDateTimePicker {...createPickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the open dialog when it unmounts', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
