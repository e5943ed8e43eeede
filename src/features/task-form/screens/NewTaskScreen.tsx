/** The form that creates a task, optionally prefilled from a printer's issues. */
import { FormScaffold } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { TaskFields } from '../components/TaskFields';
import { useNewTaskViewModel } from '../viewmodels/useNewTaskViewModel';

export function NewTaskScreen({ route }: StackScreenProps<'NewTask'>) {
  const form = useNewTaskViewModel(route.params);
  return (
    <FormScaffold
      title={t('taskForm.create.title')}
      submitLabel={t('taskForm.create.submit')}
      offlineReason={t('taskForm.create.offline')}
      submission={form.submission}
    >
      <TaskFields form={form} isNewTask />
    </FormScaffold>
  );
}
