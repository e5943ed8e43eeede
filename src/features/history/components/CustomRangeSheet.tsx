/** Edits the first and last day of a range with the platform's date picker. */
import moment from 'moment';
import { useState } from 'react';

import {
  BottomSheet,
  ButtonRow,
  PickerField,
  type SheetProps,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { formatDayHeading } from '../../../shared/utils/time';
import { type DateRange, setRangeBound } from '../utils/dateRanges';

const RANGE_BOUNDS = ['firstDay', 'lastDay'] as const;

type Props = SheetProps & {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onConfirm: () => void;
};

export function CustomRangeSheet({
  range,
  onChange,
  onConfirm,
  ...sheetProps
}: Props) {
  const { DateTimePicker } = getPlatformAdapters();
  const now = useCurrentMinute();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('history.dates.custom')}
      footer={
        <ButtonRow
          secondary={{ label: t('common.cancel'), onPress: sheetProps.onClose }}
          primary={{ label: t('history.dates.apply'), onPress: onConfirm }}
        />
      }
    >
      {RANGE_BOUNDS.map(bound => (
        <PickerField
          key={bound}
          icon="calendar-outline"
          label={t(`history.dates.${bound}`)}
          valueText={formatDayHeading(range[bound], now)}
          onPress={() => setEditedBound(bound)}
        />
      ))}
      {/* On iOS the picker is a Modal, which must be nested in the open one. */}
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={t(`history.dates.${editedBound}`)}
          initialValue={range[editedBound]}
          maximumDate={moment(now).endOf('day').toDate()}
          onConfirm={day => {
            setEditedBound(null);
            onChange(setRangeBound(range, editedBound, day));
          }}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </BottomSheet>
  );
}
