/** Explains why text that the user typed can no longer be submitted. */
import type { TaskSummary } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';

/** Returns null while the task is visible and not closed. */
export function describeClosure(
  task: TaskSummary | undefined,
  isNotFound: boolean,
): string | null {
  if (isNotFound) {
    return t('taskDetail.conflict.hidden');
  }
  return task?.status === 'completed' || task?.status === 'cancelled'
    ? t(`taskDetail.conflict.${task.status}`)
    : null;
}

/** Returns null unless the task is known to have left `userId`. */
export function describeReassignment(
  task: TaskSummary | undefined,
  userId: string,
): string | null {
  if (task === undefined || task.assigneeId === userId) {
    return null;
  }
  return task.assigneeName === null
    ? t('taskDetail.conflict.released')
    : t('taskDetail.conflict.reassigned', { name: task.assigneeName });
}
