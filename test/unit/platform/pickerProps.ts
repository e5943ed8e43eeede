/** Default props for the date picker tests. */
import type { DateTimePickerProps } from '../../../src/shared/platform/dateTimePicker';

export function createPickerProps(
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  return {
    mode: 'datetime',
    title: 'Due date',
    initialValue: new Date('2027-03-01T09:00:00Z'),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}
