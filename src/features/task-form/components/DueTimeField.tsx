/** The due time, from a preset or from the device's date picker. */
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  FilterBar,
  FilterChip,
  PickerField,
  useSheet,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { SCREEN_MARGIN, SPACE } from '../../../shared/theme';
import { formatDayAndTime, hasTimePassed } from '../../../shared/utils/time';
import { getDefaultDueTime, listDueTimePresets } from '../utils/dueTimePresets';
import type { TaskFormControl } from '../utils/taskFormSchema';

type Props = { control: TaskFormControl };

export function DueTimeField({ control }: Props) {
  const { DateTimePicker } = getPlatformAdapters();
  const { value: dueAt, onChange } = useController({
    control,
    name: 'dueAt',
  }).field;
  const now = useCurrentMinute();
  const picker = useSheet();
  return (
    <View>
      <PickerField
        isOptional
        label={t('taskForm.due.label')}
        placeholder={t('time.noDueDate')}
        icon="calendar-clock-outline"
        valueText={dueAt && formatDayAndTime(dueAt, now)}
        onPress={picker.open}
        onClear={() => onChange(null)}
      />
      <View style={styles.presets}>
        <FilterBar>
          {listDueTimePresets(now).map(preset => (
            <FilterChip
              key={preset.label}
              label={preset.label}
              isSelected={preset.dueAt === dueAt}
              onPress={() => onChange(preset.dueAt)}
            />
          ))}
        </FilterBar>
      </View>
      {picker.isVisible && (
        <DateTimePicker
          mode="datetime"
          title={t('taskForm.due.label')}
          initialValue={
            dueAt && !hasTimePassed(dueAt, now)
              ? new Date(dueAt)
              : getDefaultDueTime(now)
          }
          minimumDate={new Date(now)}
          onConfirm={time => {
            picker.close();
            onChange(time.toISOString());
          }}
          onDismiss={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar has its own padding, and scrolls to the edges of the screen.
  presets: {
    marginHorizontal: -SCREEN_MARGIN,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
