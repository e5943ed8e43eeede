/** State and handlers of Edit task. */
import { pick } from 'es-toolkit';
import { useState } from 'react';

import { toApiError } from '../../../shared/api/apiError';
import type { TaskDetail } from '../../../shared/api/types';
import { showSuccessToast, useCloseForm } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { executeTaskCommand } from '../../../shared/services/taskService';
import { useTaskStore } from '../../../shared/store/taskStore';
import {
  EDITABLE_FIELDS,
  listChangedFields,
} from '../../../shared/utils/taskFields';
import type { TaskFormValues } from '../utils/taskFormSchema';
import { type TaskForm, useTaskForm } from './useTaskForm';

function toFormValues(task: TaskDetail): TaskFormValues {
  return {
    ...pick(task, [...EDITABLE_FIELDS, 'printerId', 'priority']),
    assignee: null,
  };
}

export function useEditTaskViewModel(task: TaskDetail) {
  const closeForm = useCloseForm();
  // Live updates do not advance this, so another lead's edit is a conflict.
  const [baseTask, setBaseTask] = useState(task);

  /** Shows the reloaded task with the user's `changes` applied on top. */
  function rebaseForm(form: TaskForm, changes: Partial<TaskFormValues>): void {
    const latestTask = useTaskStore.getState().detailsById[task.id] ?? task;
    const latestValues = toFormValues(latestTask);
    setBaseTask(latestTask);
    form.reset(latestValues);
    form.reset({ ...latestValues, ...changes }, { keepDefaultValues: true });
  }

  async function saveTask(
    values: TaskFormValues,
    form: TaskForm,
  ): Promise<void> {
    const changedFields = listChangedFields(baseTask, values);
    if (changedFields.length > 0) {
      const changes = pick(values, changedFields);
      try {
        await executeTaskCommand(baseTask, { action: 'edit', ...changes });
      } catch (error) {
        if (toApiError(error).code === 'version_conflict') {
          rebaseForm(form, changes);
        }
        throw error;
      }
      showSuccessToast(t('taskForm.edit.done'));
    }
    closeForm();
  }

  return useTaskForm(task.id, toFormValues(baseTask), saveTask);
}
