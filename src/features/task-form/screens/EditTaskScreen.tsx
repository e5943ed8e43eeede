/** Edit task: the form once the task has loaded, and its states before that. */
import { ScrollView } from 'react-native';

import {
  EmptyState,
  LoadErrorState,
  RowGroupSkeleton,
  ScreenContainer,
  StackHeader,
  useContentStyle,
} from '../../../shared/components';
import { useTaskDetail } from '../../../shared/hooks/useStoredDetail';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { EditTaskForm } from '../components/EditTaskForm';

export function EditTaskScreen({
  route,
  navigation,
}: StackScreenProps<'EditTask'>) {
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
        {isLoading && <RowGroupSkeleton rowCount={4} />}
        {isNotFound && (
          <EmptyState
            icon="clipboard-off-outline"
            tone="neutral"
            title={t('taskDetail.notFound.title')}
            message={t('taskDetail.notFound.message')}
            action={{
              label: t('taskDetail.notFound.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
        {error && !isNotFound && (
          <LoadErrorState
            title={t('taskDetail.loadFailed')}
            error={error}
            onRetry={refresh}
          />
        )}
      </ScrollView>
    </ScreenContainer>
  );
}
