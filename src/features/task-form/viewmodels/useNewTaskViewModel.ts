/** State and handlers of New task. */
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { showToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackRoutes } from '../../../shared/navigation/routes';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { suggestTitle, suggestType } from '../services/issueLinks';
import { saveNewTask } from '../services/taskFormService';
import type { TaskFormValues } from '../services/taskFormSchema';
import { useTaskForm } from './useTaskForm';

export function useNewTaskViewModel({
  printerId = '',
  issueIds = [],
}: StackRoutes['NewTask'] = {}) {
  const navigation = useStackNavigation();
  // Every attempt sends the same id, so a retry cannot create a second task.
  const [taskId] = useState(() => generateUuid());
  const printer = usePrinterStore(table => table.detailsById[printerId]);
  const issues =
    printer?.openIssues.filter(issue => issueIds.includes(issue.id)) ?? [];

  async function saveTask(values: TaskFormValues): Promise<void> {
    const task = await saveNewTask(taskId, values);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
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
