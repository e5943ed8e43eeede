/** Android has no combined picker: a date dialog opens, then a time dialog. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';
import { clampDate } from './clampDate';

type Dialog = { mode: 'date' | 'time'; value: Date };

export function AndroidDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [dialog, setDialog] = useState<Dialog>({
    mode: 'date',
    value: initialValue,
  });

  const handleSelection = useEffectEvent((value: Date) => {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value });
    } else {
      // The time dialog ignores minimumDate and maximumDate.
      onConfirm(clampDate(value, minimumDate, maximumDate));
    }
  });
  const handleDismissal = useEffectEvent(onDismiss);

  // The library's component reopens the dialog, and so resets the selection,
  // whenever a callback prop changes. Its imperative API opens it once.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dialog,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => handleSelection(value),
      onDismiss: () => handleDismissal(),
      onError: error => {
        console.error(`picker failed to open: mode=${dialog.mode}`, error);
        handleDismissal();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialog.mode);
  }, [dialog]);

  return null;
}
