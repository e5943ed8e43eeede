/** State and handlers of the History tab. */
import { useCallback, useMemo, useState } from 'react';

import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useHasPermission,
  useProfile,
} from '../../../shared/store/sessionStore';
import { createHistoryStore, defaultHistoryStore } from '../store/historyStore';
import {
  buildHistoryQuery,
  DEFAULT_HISTORY_FILTER,
  type HistoryFilter,
  resolveScope,
} from '../utils/historyQuery';
import { useHistoryPages } from './useHistoryPages';

export type HistoryViewModel = ReturnType<typeof useHistoryViewModel>;

export function useHistoryViewModel() {
  const navigation = useStackNavigation();
  const profile = useProfile();
  const userId = profile.user.id;
  const [filter, setFilter] = useState(DEFAULT_HISTORY_FILTER);
  const scope = resolveScope(filter, profile);
  const isDefaultScope =
    scope === resolveScope(DEFAULT_HISTORY_FILTER, profile);
  const isFiltered = filter.dateRange !== null || filter.printer !== null;

  const store = useMemo(
    () =>
      isDefaultScope && !isFiltered
        ? defaultHistoryStore
        : createHistoryStore(buildHistoryQuery(filter, scope, userId)),
    [filter, isDefaultScope, isFiltered, scope, userId],
  );

  return {
    ...useHistoryPages(store),
    filter,
    scope,
    isDefaultScope,
    isFiltered,
    canViewTeamTasks: useHasPermission('view_team_tasks'),
    updateFilter: (changes: Partial<HistoryFilter>) =>
      setFilter(current => ({ ...current, ...changes })),
    clearFilters: () => setFilter(DEFAULT_HISTORY_FILTER),
    openMyTasks: () => navigation.navigate('Tabs', { screen: 'MyTasks' }),
    openTask: useCallback(
      (taskId: string) => navigation.navigate('TaskDetail', { taskId }),
      [navigation],
    ),
  };
}
