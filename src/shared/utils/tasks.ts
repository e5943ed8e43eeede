/** Task ordering, status predicates and references. */
import type { TaskPriority, TaskStatus, TaskSummary } from '../api/types';
import { t } from '../i18n';
import { joinDetails } from './text';
import { hasTimePassed } from './time';

/** Most urgent first. */
export const TASK_PRIORITIES = [
  'urgent',
  'high',
  'normal',
  'low',
] as const satisfies readonly TaskPriority[];

export const ACTIVE_TASK_STATUSES = [
  'assigned',
  'in_progress',
  'paused',
] as const satisfies readonly TaskStatus[];

export function isTaskActive(task: Pick<TaskSummary, 'status'>): boolean {
  return ACTIVE_TASK_STATUSES.some(status => status === task.status);
}

export function isTaskClosed(task: Pick<TaskSummary, 'status'>): boolean {
  return task.status === 'completed' || task.status === 'cancelled';
}

export function isTaskOverdue(
  task: Pick<TaskSummary, 'status' | 'dueAt'>,
  now: number,
): boolean {
  return (
    task.dueAt !== null && !isTaskClosed(task) && hasTimePassed(task.dueAt, now)
  );
}

type SortFields = Pick<
  TaskSummary,
  'priority' | 'dueAt' | 'createdAt' | 'taskNumber'
>;

function getDueTime(task: SortFields): number {
  return task.dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(task.dueAt);
}

/** Orders by priority, then due date (missing last), then creation time. */
export function compareTasks(first: SortFields, second: SortFields): number {
  return (
    TASK_PRIORITIES.indexOf(first.priority) -
      TASK_PRIORITIES.indexOf(second.priority) ||
    getDueTime(first) - getDueTime(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
    first.taskNumber - second.taskNumber
  );
}

/** "#1042 · Clear repeated jam in tray 2" */
export function formatTaskReference({
  taskNumber,
  title,
}: Pick<TaskSummary, 'taskNumber' | 'title'>): string {
  return joinDetails(t('common.taskNumber', { taskNumber }), title);
}
