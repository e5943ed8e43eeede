/** State and handlers of New task. */
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { showToast, useCloseForm } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackRoutes } from '../../../shared/navigation/routes';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { saveNewTask } from '../services/taskFormService';
import { suggestTitle, suggestType } from '../utils/issueLinks';
import type { TaskFormValues } from '../utils/taskFormSchema';
import { type TaskForm, useTaskForm } from './useTaskForm';

export function useNewTaskViewModel({
  printerId = '',
  issueIds = [],
}: StackRoutes['NewTask'] = {}) {
  const navigation = useStackNavigation();
  const closeForm = useCloseForm();
  // Every attempt sends the same id, so a retry cannot create a second task.
  const [taskId, setTaskId] = useState(() => generateUuid());
  const printer = usePrinterStore(table => table.detailsById[printerId]);
  const issues =
    printer?.openIssues.filter(issue => issueIds.includes(issue.id)) ?? [];

  async function saveTask(
    values: TaskFormValues,
    form: TaskForm,
  ): Promise<void> {
    const { task, isSaved } = await saveNewTask(taskId, values);
    if (!isSaved) {
      const { taskNumber, printerName } = task;
      form.setError('root', {
        message: t('taskForm.create.alreadyCreated', {
          taskNumber,
          printerName,
        }),
      });
      setTaskId(generateUuid());
      return;
    }
    closeForm();
    showToast({
      title: t('taskForm.create.done'),
      message: formatTaskReference(task),
      tone: 'success',
      onPress: () => navigation.navigate('TaskDetail', { taskId }),
    });
  }

  return useTaskForm(
    taskId,
    {
      printerId,
      issueIds,
      title: suggestTitle(issues),
      description: '',
      type: suggestType(issues),
      priority: 'normal',
      dueAt: null,
      assignee: null,
    },
    saveTask,
  );
}
