/** Edit task: the form once the task has loaded, and its states before that. */
import { ScrollView } from 'react-native';

import {
  ScreenContainer,
  StackHeader,
  useContentStyle,
} from '../../../shared/components';
import { useTaskDetail } from '../../../shared/hooks/useStoredDetail';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { TaskPlaceholder } from '../../task-detail';
import { EditTaskForm } from '../components/EditTaskForm';
import { TaskFormSkeleton } from '../components/TaskFormSkeleton';

export function EditTaskScreen({ route }: StackScreenProps<'EditTask'>) {
  const { detail, isLoading, isNotFound, error, refresh } = useTaskDetail(
    route.params.taskId,
  );
  const contentStyle = useContentStyle();
  if (detail) {
    return <EditTaskForm task={detail} />;
  }
  return (
    <ScreenContainer>
      <StackHeader title={t('taskForm.edit.title')} />
      <ScrollView contentContainerStyle={contentStyle}>
        {isLoading && <TaskFormSkeleton />}
        <TaskPlaceholder
          isNotFound={isNotFound}
          error={error}
          onRetry={refresh}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
