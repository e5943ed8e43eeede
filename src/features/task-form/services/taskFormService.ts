/** Saves a new task, including the input that changed between two attempts. */
import { pick } from 'es-toolkit';

import type { TaskDetail } from '../../../shared/api/types';
import {
  createTask,
  executeTaskCommand,
  type TaskCommand,
} from '../../../shared/services/taskService';
import { listChangedFields } from '../../../shared/utils/taskFields';
import type { TaskFormValues } from '../utils/taskFormSchema';

type SaveResult = {
  task: TaskDetail;
  /** False if an earlier attempt created `task`, and it cannot take the values. */
  isSaved: boolean;
};

/** Returns the commands that make `task` match `values`, except for its printer. */
function listCommands(task: TaskDetail, values: TaskFormValues): TaskCommand[] {
  const commands: TaskCommand[] = [];
  const changedFields = listChangedFields(task, values);
  const assigneeId = values.assignee?.id ?? null;
  if (changedFields.length > 0) {
    commands.push({ action: 'edit', ...pick(values, changedFields) });
  }
  if (task.priority !== values.priority) {
    commands.push({ action: 'priority', priority: values.priority });
  }
  if (task.assigneeId !== assigneeId) {
    commands.push(
      assigneeId === null
        ? { action: 'release' }
        : { action: 'assign', assigneeId },
    );
  }
  return commands;
}

/**
 * Creates the task. A retry after a lost response returns the task as it was
 * first sent, so what the user has changed since then is applied to it.
 */
export async function saveNewTask(
  taskId: string,
  values: TaskFormValues,
): Promise<SaveResult> {
  const { assignee, ...fields } = values;
  let task = await createTask({
    ...fields,
    id: taskId,
    assigneeId: assignee?.id ?? null,
  });
  const commands = listCommands(task, values);
  const hasOtherUsersChanges = task.notes.some(
    entry => entry.action !== null && entry.authorId !== task.createdBy,
  );
  // A task's printer is immutable, and another user's claim or edit must stay.
  if (
    task.printerId !== values.printerId ||
    (commands.length > 0 && hasOtherUsersChanges)
  ) {
    return { task, isSaved: false };
  }
  for (const command of commands) {
    task = await executeTaskCommand(task, command);
  }
  return { task, isSaved: true };
}
