/** A completed or cancelled task, with its resolution or cancellation reason. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  IconTile,
  InsetNote,
  SurfaceCard,
  TASK_STATUS_TONES,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { SPACE } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { formatTime } from '../../../shared/utils/time';
import { getClosedTime } from '../utils/historyQuery';

type Props = { task: TaskSummary; onOpen: (taskId: string) => void };

export const ClosedTaskCard = memo(function ClosedTaskCard({
  task,
  onOpen,
}: Props) {
  const printerName = usePrinterStore(
    table => table.rowsById[task.printerId]?.name ?? task.printerName,
  );
  const reference = joinDetails(
    t('common.taskNumber', { taskNumber: task.taskNumber }),
    printerName,
  );
  const outcome = joinDetails(
    t('history.closedAt', {
      status: t(`enums.taskStatus.${task.status}`),
      time: formatTime(getClosedTime(task)),
    }),
    task.assigneeName,
  );
  const note = task.resolution ?? task.cancelReason;
  return (
    <SurfaceCard
      accessibilityLabel={joinDetails(task.title, reference, outcome, note)}
      onPress={() => onOpen(task.id)}
    >
      <View style={styles.summary}>
        <IconTile
          size="small"
          icon={task.status === 'completed' ? 'check' : 'close'}
          tone={TASK_STATUS_TONES[task.status]}
        />
        <View style={styles.text}>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {task.title}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
            {reference}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
            {outcome}
          </ThemedText>
        </View>
      </View>
      {note ? <InsetNote text={note} numberOfLines={3} /> : null}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
});
