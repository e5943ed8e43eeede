/** The printer's newest tasks among those that the user can view. */
import type { TaskSummary } from '../../../shared/api/types';
import {
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  TaskStatusTag,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/utils/text';
import { formatDate } from '../../../shared/utils/time';

type Props = {
  tasks: TaskSummary[];
  canViewTeamTasks: boolean;
  onOpenTask: (taskId: string) => void;
};

/** "#1042 · Maya Ortiz", or "#987 · Dec 18" once the task is closed. */
function describeTask({ taskNumber, closedAt, assigneeName }: TaskSummary) {
  return joinDetails(
    t('common.taskNumber', { taskNumber }),
    closedAt ? formatDate(closedAt) : (assigneeName ?? t('common.unassigned')),
  );
}

export function RecentTasks({ tasks, canViewTeamTasks, onOpenTask }: Props) {
  const emptyKey = canViewTeamTasks ? 'none' : 'noneVisible';
  return (
    <>
      <SectionHeading title={t('printerDetail.tasks.title')} />
      <RowGroup>
        {tasks.map(task => (
          <ListRow
            key={task.id}
            title={task.title}
            maxTitleLines={3}
            maxSubtitleLines={2}
            subtitle={describeTask(task)}
            accessibilityLabel={joinDetails(
              task.title,
              describeTask(task),
              t(`enums.taskStatus.${task.status}`),
            )}
            trailing={<TaskStatusTag status={task.status} />}
            onPress={() => onOpenTask(task.id)}
          />
        ))}
        {tasks.length === 0 && (
          <ListRow
            title={t(`printerDetail.tasks.${emptyKey}`)}
            subtitle={t(`printerDetail.tasks.${emptyKey}Message`)}
            leading={<IconTile size="small" icon="history" tone="neutral" />}
          />
        )}
      </RowGroup>
    </>
  );
}
