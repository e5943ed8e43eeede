/** The sorted and filtered tasks of one scope, with their load state. */
import { useMemo, useState } from 'react';

import type {
  TaskPriority,
  TaskStatus,
  TaskSummary,
} from '../../../shared/api/types';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { useListSync } from '../../../shared/hooks/useListSync';
import { useSortedTasks } from '../../../shared/hooks/useSortedRows';
import { useProfile } from '../../../shared/store/sessionStore';
import {
  isTaskInScope,
  type ListScope,
} from '../../../shared/store/taskScopes';
import { isTaskOverdue } from '../../../shared/utils/tasks';

type TaskFilters = {
  status: TaskStatus | null;
  priority: TaskPriority | null;
  assigneeId: string | null;
};

const NO_FILTERS: TaskFilters = {
  status: null,
  priority: null,
  assigneeId: null,
};

function matchesFilters(
  task: TaskSummary,
  { status, priority, assigneeId }: TaskFilters,
): boolean {
  return (
    (status === null || task.status === status) &&
    (priority === null || task.priority === priority) &&
    (assigneeId === null || task.assigneeId === assigneeId)
  );
}

export function useTaskList(scope: ListScope) {
  const userId = useProfile().user.id;
  const sortedTasks = useSortedTasks();
  const loadState = useListSync();
  const now = useCurrentMinute();
  const [filters, setFilters] = useState(NO_FILTERS);

  const tasks = useMemo(
    () => sortedTasks.filter(task => isTaskInScope(task, scope, userId)),
    [sortedTasks, scope, userId],
  );

  /** Returns null until the first load, so that no false zero is shown. */
  function countTasks(predicate: (task: TaskSummary) => boolean) {
    return loadState.hasContent ? tasks.filter(predicate).length : null;
  }

  return {
    ...loadState,
    tasks,
    filteredTasks: tasks.filter(task => matchesFilters(task, filters)),
    overdueCount: countTasks(task => isTaskOverdue(task, now)),
    countTasks,
    filters,
    hasFilters: Object.values(filters).some(value => value !== null),
    updateFilters: (changes: Partial<TaskFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}

export type TaskListState = ReturnType<typeof useTaskList>;
