/** The header's content: tags, title, assignee, and due or closing time. */
import { StyleSheet, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  FactsPanel,
  PriorityTag,
  TaskStatusTag,
  ThemedText,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { useProfile } from '../../../shared/store/sessionStore';
import { SPACE } from '../../../shared/theme';
import { isTaskOverdue } from '../../../shared/utils/tasks';
import { formatDayAndTime } from '../../../shared/utils/time';

type Props = { task: TaskSummary };

function getTimeFact(task: TaskSummary, now: number) {
  if (task.closedAt !== null) {
    return {
      label: t(`enums.taskStatus.${task.status}`),
      value: formatDayAndTime(task.closedAt, now),
    };
  }
  const isOverdue = isTaskOverdue(task, now);
  return {
    label: t(isOverdue ? 'taskDetail.facts.overdue' : 'taskDetail.facts.due'),
    value: task.dueAt ? formatDayAndTime(task.dueAt, now) : t('time.noDueDate'),
    isCritical: isOverdue,
  };
}

export function TaskHeader({ task }: Props) {
  const { user } = useProfile();
  const now = useCurrentMinute();
  const assigneeFact = {
    label: t('taskDetail.facts.assignee'),
    value:
      task.assigneeId === user.id
        ? t('common.you')
        : (task.assigneeName ?? t('common.unassigned')),
  };
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.tags}>
          <PriorityTag priority={task.priority} />
          <TaskStatusTag status={task.status} />
          <ThemedText variant="caption" color="secondaryText">
            {t(`enums.taskType.${task.type}`)}
          </ThemedText>
        </View>
        <ThemedText role="heading" variant="detailTitle">
          {task.title}
        </ThemedText>
      </View>
      <FactsPanel facts={[assigneeFact, getTimeFact(task, now)]} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
