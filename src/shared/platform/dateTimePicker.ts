import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'datetime';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** A modal picker that opens on mount and calls exactly one of its callbacks. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
