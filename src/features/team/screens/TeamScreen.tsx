/** The lead's tab: every task that is not closed, ready to dispatch. */
import {
  EmptyState,
  FilterChip,
  FloatingButton,
  OptionFilterChip,
  ScreenContainer,
  StatisticsPanel,
  TabHeader,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { PriorityFilterChip, TaskList } from '../../tasks';
import { AssignSheet } from '../components/AssignSheet';
import { TeamTaskCard } from '../components/TeamTaskCard';
import { useTeamViewModel } from '../viewmodels/useTeamViewModel';

export function TeamScreen() {
  const viewModel = useTeamViewModel();
  const { list, isOffline, taskToAssign } = viewModel;
  const newTaskAction = {
    label: t('team.newTask'),
    icon: 'plus',
    isDisabled: isOffline,
    onPress: viewModel.openNewTask,
  } as const;

  return (
    <ScreenContainer>
      <TabHeader title={t('team.title')} subtitle={viewModel.subtitle}>
        <StatisticsPanel
          statistics={[
            { label: t('common.unassigned'), value: viewModel.unassignedCount },
            {
              label: t('tasks.statistics.active'),
              value: viewModel.activeCount,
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
        hasFloatingButton={list.tasks.length > 0}
        offlineMessage={t('team.offline')}
        renderTask={task => (
          <TeamTaskCard
            task={task}
            isOffline={isOffline}
            onAssign={viewModel.openAssignSheet}
          />
        )}
        filterChips={
          <>
            <FilterChip
              label={t('common.unassigned')}
              isSelected={viewModel.isUnassignedOnly}
              onPress={viewModel.toggleUnassignedFilter}
            />
            <OptionFilterChip
              label={t('team.assignee')}
              options={viewModel.assigneeOptions}
              value={list.filters.assigneeId}
              onChange={viewModel.filterByAssignee}
            />
            <PriorityFilterChip list={list} />
          </>
        }
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
            action={newTaskAction}
          />
        }
      />
      {list.tasks.length > 0 && <FloatingButton {...newTaskAction} />}
      {taskToAssign && (
        <AssignSheet
          task={taskToAssign}
          isVisible={viewModel.isAssignSheetVisible}
          onClose={viewModel.closeAssignSheet}
        />
      )}
    </ScreenContainer>
  );
}
