/** The Edit task form for a task that has loaded. */
import type { TaskDetail } from '../../../shared/api/types';
import { FormScaffold } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useEditTaskViewModel } from '../viewmodels/useEditTaskViewModel';
import { TaskFields } from './TaskFields';

type Props = { task: TaskDetail };

export function EditTaskForm({ task }: Props) {
  const form = useEditTaskViewModel(task);
  return (
    <FormScaffold
      title={t('taskForm.edit.numberedTitle', { taskNumber: task.taskNumber })}
      submitLabel={t('taskForm.edit.submit')}
      submission={form.submission}
    >
      <TaskFields form={form} isNewTask={false} />
    </FormScaffold>
  );
}
