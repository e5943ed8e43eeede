/** iOS's date picker is an inline view, so it opens in a sheet. */
import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  ButtonRow,
  waitForSheetDismissal,
} from '../../components';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';
import { clampDate } from './clampDate';

export function IosDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [isVisible, setIsVisible] = useState(true);
  // UIDatePicker displays a clamped date without reporting it as a change.
  const [value, setValue] = useState(() =>
    clampDate(initialValue, minimumDate, maximumDate),
  );

  // The callback may close an enclosing Modal, which UIKit cannot dismiss
  // together with this one.
  async function closeSheet(onClosed: () => void) {
    if (!isVisible) {
      return;
    }
    setIsVisible(false);
    await waitForSheetDismissal();
    onClosed();
  }
  const cancelSelection = () => void closeSheet(onDismiss);
  const confirmSelection = () => void closeSheet(() => onConfirm(value));

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={cancelSelection}
      title={title}
      footer={
        <ButtonRow
          secondary={{ label: t('common.cancel'), onPress: cancelSelection }}
          primary={{ label: t('common.done'), onPress: confirmSelection }}
        />
      }
    >
      <SystemDateTimePicker
        testID="system-date-time-picker"
        display="inline"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        accentColor={colors.info}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
