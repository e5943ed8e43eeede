/** The home tab: the user's active tasks, most urgent first. */
import {
  ScreenContainer,
  StatisticsPanel,
  TabHeader,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { MyTasksEmptyState } from '../components/MyTasksEmptyState';
import { TaskCard } from '../components/TaskCard';
import {
  PriorityFilterChip,
  StatusFilterChip,
} from '../components/taskFilterChips';
import { TaskList } from '../components/TaskList';
import { useMyTasksViewModel } from '../viewmodels/useMyTasksViewModel';

export function MyTasksScreen() {
  const viewModel = useMyTasksViewModel();
  const { list } = viewModel;

  return (
    <ScreenContainer>
      <TabHeader
        title={t('tasks.mine.title')}
        subtitle={viewModel.organizationName}
      >
        <StatisticsPanel
          statistics={[
            {
              label: t('tasks.statistics.active'),
              value: viewModel.activeCount,
              suffix: t('tasks.statistics.limit', {
                limit: viewModel.activeTaskLimit,
              }),
            },
            {
              label: t('tasks.statistics.urgent'),
              value: viewModel.urgentCount,
            },
            {
              label: t('tasks.statistics.overdue'),
              value: list.overdueCount,
              isCritical: true,
            },
          ]}
        />
      </TabHeader>
      <TaskList
        list={list}
        renderTask={task => <TaskCard task={task} />}
        filterChips={
          <>
            <StatusFilterChip list={list} />
            <PriorityFilterChip list={list} />
          </>
        }
        emptyState={<MyTasksEmptyState />}
      />
    </ScreenContainer>
  );
}
