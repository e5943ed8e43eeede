/** A task in a list: priority, status, title, printer, location and due time. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  PressableArea,
  PRIORITY_APPEARANCE,
  PriorityTag,
  SurfaceCard,
  TaskStatusTag,
  ThemedText,
} from '../../../shared/components';
import { createThemedStyles, SPACE, useTheme } from '../../../shared/theme';
import { useTaskCardViewModel } from '../viewmodels/useTaskCardViewModel';
import { IconLabel } from './IconLabel';

type Props = { task: TaskSummary; action?: ReactNode };

export const TaskCard = memo(function TaskCard({ task, action }: Props) {
  const viewModel = useTaskCardViewModel(task);
  const { isOverdue, location, openTask } = viewModel;
  const styles = useStyles();
  const stripColor =
    useTheme().indicators[PRIORITY_APPEARANCE[task.priority].tone];

  return (
    // Screen readers cannot reach a button inside a button, so the summary has
    // the role, and `action` is its sibling.
    <PressableArea
      accessible={false}
      focusable={false}
      role="none"
      onPress={openTask}
    >
      <SurfaceCard style={[styles.card, isOverdue && styles.overdueCard]}>
        <View style={[styles.strip, { backgroundColor: stripColor }]} />
        <View
          accessible
          role="button"
          aria-label={viewModel.accessibilityLabel}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={openTask}
          style={styles.summary}
        >
          <View style={[styles.row, styles.tags]}>
            <PriorityTag priority={task.priority} />
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.taskNumber}
            >
              {viewModel.numberAndType}
            </ThemedText>
            <TaskStatusTag status={task.status} />
          </View>
          <ThemedText variant="cardTitle" numberOfLines={3}>
            {task.title}
          </ThemedText>
          <View style={styles.printer}>
            <IconLabel
              icon="printer-outline"
              text={viewModel.printerName}
              textColor="text"
              numberOfLines={2}
              weight="semibold"
            />
            {location ? (
              <IconLabel
                icon="map-marker-outline"
                text={location}
                numberOfLines={2}
              />
            ) : null}
          </View>
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>
            {isOverdue ? (
              <IconLabel
                icon="clock-alert-outline"
                text={viewModel.dueText}
                color="danger"
                weight="semibold"
              />
            ) : (
              <IconLabel
                icon="clock-outline"
                text={viewModel.dueText}
                weight="medium"
              />
            )}
          </View>
          {action}
        </View>
      </SurfaceCard>
    </PressableArea>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACE.sm, paddingLeft: 17, overflow: 'hidden' },
  overdueCard: { borderColor: colors.dangerBorder },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  summary: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  tags: { flexWrap: 'wrap' },
  taskNumber: { flex: 1, minWidth: 64 },
  fill: { flex: 1 },
  printer: {
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
}));
