/** Compares form values with a stored task, and saves a new task. */
import { pick, xor } from 'es-toolkit';
import moment from 'moment';

import type { TaskDetail } from '../../../shared/api/types';
import {
  createTask,
  executeTaskCommand,
} from '../../../shared/services/taskService';
import type { TaskFormValues } from './taskFormSchema';

export const EDITABLE_FIELDS = [
  'title',
  'description',
  'type',
  'dueAt',
  'issueIds',
] as const;

export function listChangedFields(task: TaskDetail, values: TaskFormValues) {
  return EDITABLE_FIELDS.filter(name => {
    switch (name) {
      case 'issueIds':
        return xor(task.issueIds, values.issueIds).length > 0;
      case 'dueAt':
        // The server and the app write the same instant differently.
        return (
          task.dueAt !== values.dueAt &&
          !moment(task.dueAt).isSame(values.dueAt)
        );
      default:
        return task[name] !== values[name];
    }
  });
}

/**
 * Creates the task. A retry after a lost response returns the task as it was
 * first sent, so what the user has changed since then is applied to it.
 */
export async function saveNewTask(
  taskId: string,
  values: TaskFormValues,
): Promise<TaskDetail> {
  const { assignee, ...fields } = values;
  const assigneeId = assignee?.id ?? null;
  let task = await createTask({ ...fields, id: taskId, assigneeId });

  const changedFields = listChangedFields(task, values);
  if (changedFields.length > 0) {
    task = await executeTaskCommand(task, {
      action: 'edit',
      ...pick(values, changedFields),
    });
  }
  if (task.priority !== values.priority) {
    task = await executeTaskCommand(task, {
      action: 'priority',
      priority: values.priority,
    });
  }
  // An assignee that the task already has may come from a claim, so it stays.
  if (assigneeId !== null && task.assigneeId === null) {
    task = await executeTaskCommand(task, { action: 'assign', assigneeId });
  }
  return task;
}
