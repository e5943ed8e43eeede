/** The pool of open tasks that the user can take. */
import {
  EmptyState,
  ScreenContainer,
  TabHeader,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { AvailableTaskCard } from '../components/AvailableTaskCard';
import { TaskList } from '../components/TaskList';
import { useAvailableViewModel } from '../viewmodels/useAvailableViewModel';

export function AvailableScreen() {
  const { list, subtitle, hasRowJustMoved, openMyTasksTab } =
    useAvailableViewModel();
  return (
    <ScreenContainer>
      <TabHeader title={t('tasks.available.title')} subtitle={subtitle} />
      <TaskList
        list={list}
        offlineMessage={t('tasks.available.offline')}
        renderTask={task => (
          <AvailableTaskCard task={task} hasRowJustMoved={hasRowJustMoved} />
        )}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title={t('tasks.available.emptyTitle')}
            message={t('tasks.available.emptyMessage')}
            action={{
              label: t('tasks.available.seeMine'),
              variant: 'tonal',
              onPress: openMyTasksTab,
            }}
          />
        }
      />
    </ScreenContainer>
  );
}
