/** A task card with Assign, or with its assignee, which opens Reassign. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  Avatar,
  Button,
  PressableArea,
  ThemedText,
  useIsNarrowLayout,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme';
import { TaskCard } from '../../tasks';

type Props = {
  task: TaskSummary;
  isOffline: boolean;
  onAssign: (taskId: string) => void;
};

export const TeamTaskCard = memo(function TeamTaskCard(props: Props) {
  return <TaskCard task={props.task} action={<AssignControl {...props} />} />;
});

function AssignControl({ task, isOffline, onAssign }: Props) {
  const { title, assigneeName: name } = task;
  const isNarrow = useIsNarrowLayout();
  const isDisabled = isOffline || !task.allowedActions.includes('assign');
  if (name === null) {
    return (
      <Button
        size="compact"
        variant="tonal"
        label={t('team.assign.button')}
        accessibilityLabel={t('team.assign.assignTask', { title })}
        isDisabled={isDisabled}
        onPress={() => onAssign(task.id)}
      />
    );
  }
  return (
    <PressableArea
      aria-label={t('team.assign.reassignTask', { title, name })}
      disabled={isDisabled}
      onPress={() => onAssign(task.id)}
      style={styles.assignee}
    >
      <Avatar name={name} size="small" />
      <ThemedText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={styles.name}
      >
        {isNarrow ? name.split(' ')[0] : name}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  assignee: {
    maxWidth: '45%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACE.sm,
  },
  name: { flexShrink: 1 },
});
