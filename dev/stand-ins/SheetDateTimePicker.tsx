/** The preview's date picker: a calendar and the browser's time input. */
import moment from 'moment';
import { useState } from 'react';

import { BottomSheet, ButtonRow } from '../../src/shared/components';
import type { DateTimePickerProps } from '../../src/shared/platform/dateTimePicker';
import { clampDate } from '../../src/shared/platform/native/clampDate';
import {
  CORNER_RADIUS,
  FONT_FAMILIES,
  SPACE,
  useTheme,
} from '../../src/shared/theme';
import { CalendarMonth } from './CalendarMonth';

export function SheetDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const [value, setValue] = useState(() => moment(initialValue));

  function changeTime(text: string): void {
    const time = moment(text, 'HH:mm');
    if (time.isValid()) {
      setValue(value.clone().set({ hour: time.hour(), minute: time.minute() }));
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: onDismiss }}
          primary={{
            label: 'Done',
            onPress: () =>
              onConfirm(clampDate(value.toDate(), minimumDate, maximumDate)),
          }}
        />
      }
    >
      <CalendarMonth
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setValue}
      />
      {mode === 'datetime' && (
        <input
          type="time"
          aria-label="Time"
          defaultValue={value.format('HH:mm')}
          onChange={event => changeTime(event.target.value)}
          style={{
            padding: SPACE.md,
            border: `1px solid ${colors.inputBorder}`,
            borderRadius: CORNER_RADIUS.input,
            background: colors.surface,
            color: colors.text,
            font: `15px ${FONT_FAMILIES.medium}`,
          }}
        />
      )}
    </BottomSheet>
  );
}
