/** The sheet around iOS's inline date picker. */
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../../../src/shared/platform/dateTimePicker';
import { IosDateTimePicker } from '../../../src/shared/platform/native/IosDateTimePicker';
import { createPickerProps } from './pickerProps';

const PICKER_TEST_ID = 'system-date-time-picker';
const LATER_DATE = new Date('2027-03-05T14:30:00Z');

async function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props = createPickerProps(overrides);
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <IosDateTimePicker {...props} />
    </SafeAreaInsetsContext>,
  );
  await screen.findByTestId(PICKER_TEST_ID);
  return props;
}

function pressFooterButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} });
}

it('confirms the selected date on Done', async () => {
  const { onConfirm } = await renderPicker();
  fireEvent(screen.getByTestId(PICKER_TEST_ID), 'change', {
    nativeEvent: { timestamp: LATER_DATE.getTime() },
  });

  pressFooterButton('Done');

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(LATER_DATE));
});

it('raises an initial value before minimumDate to minimumDate', async () => {
  const { onConfirm } = await renderPicker({ minimumDate: LATER_DATE });

  pressFooterButton('Done');

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(LATER_DATE));
});

it('dismisses without a value on Cancel', async () => {
  const { onConfirm, onDismiss } = await renderPicker();

  pressFooterButton('Cancel');

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});

it('removes its Modal before it calls back', async () => {
  const queryPicker = jest.fn(() =>
    screen.queryByTestId(PICKER_TEST_ID, { includeHiddenElements: true }),
  );
  await renderPicker({ onConfirm: queryPicker });

  pressFooterButton('Done');

  await waitFor(() => expect(queryPicker).toHaveReturnedWith(null));
});
