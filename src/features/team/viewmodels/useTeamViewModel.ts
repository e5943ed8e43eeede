/** State and handlers of the Team tab. */
import { groupBy } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { TaskSummary } from '../../../shared/api/types';
import type { SelectOption } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useProfile } from '../../../shared/store/sessionStore';
import { useTaskStore } from '../../../shared/store/taskStore';
import { isTaskActive } from '../../../shared/utils/tasks';
import { compareNames, joinDetails } from '../../../shared/utils/text';
import { useTaskList } from '../../tasks';

/** Derives the options from the tasks, so that the filter works offline. */
function listAssigneeOptions(tasks: TaskSummary[]): SelectOption<string>[] {
  const tasksByAssignee = groupBy(
    tasks.filter(isTaskActive),
    task => task.assigneeId ?? '',
  );
  return Object.entries(tasksByAssignee)
    .map(([assigneeId, assignedTasks]) => ({
      value: assigneeId,
      label: assignedTasks[0]?.assigneeName ?? '',
      description: t('team.taskCount', { count: assignedTasks.length }),
      hasAvatar: true,
    }))
    .sort((first, second) => compareNames(first.label, second.label));
}

function formatWorkload(taskCount: number, assigneeCount: number): string {
  return joinDetails(
    t('team.taskCount', { count: taskCount }),
    assigneeCount > 0 && t('team.assigneeCount', { count: assigneeCount }),
  );
}

export function useTeamViewModel() {
  const navigation = useStackNavigation();
  const { organization } = useProfile();
  const isOffline = useIsOffline();
  const list = useTaskList('team');
  const assigneeOptions = listAssigneeOptions(list.tasks);
  const isUnassignedOnly = list.filters.status === 'open';

  const [assignSheet, setAssignSheet] = useState({
    taskId: '',
    isVisible: false,
  });
  const taskToAssign = useTaskStore(
    table => table.rowsById[assignSheet.taskId],
  );
  const openAssignSheet = useCallback(
    (taskId: string) => setAssignSheet({ taskId, isVisible: true }),
    [setAssignSheet],
  );

  return {
    list,
    isOffline,
    subtitle:
      list.tasks.length > 0
        ? formatWorkload(list.tasks.length, assigneeOptions.length)
        : organization.name,
    unassignedCount: list.countTasks(task => task.status === 'open'),
    activeCount: list.countTasks(isTaskActive),
    assigneeOptions,
    isUnassignedOnly,
    toggleUnassignedFilter: () =>
      list.updateFilters({
        status: isUnassignedOnly ? null : 'open',
        assigneeId: null,
      }),
    filterByAssignee: (assigneeId: string | null) =>
      list.updateFilters({ assigneeId, status: null }),
    taskToAssign,
    isAssignSheetVisible: assignSheet.isVisible,
    openAssignSheet,
    closeAssignSheet: () =>
      setAssignSheet(current => ({ ...current, isVisible: false })),
    openNewTask: () => navigation.navigate('NewTask'),
  };
}
