/** Keeps the History cache current, whether or not its tab has been opened. */
import { useEffect, useLayoutEffect } from 'react';

import { runInBackground } from '../../../shared/api/runInBackground';
import { useProfile } from '../../../shared/store/sessionStore';
import { useSyncStore } from '../../../shared/store/syncStore';
import {
  fetchFirstPage,
  subscribeToClosedTasks,
} from '../services/historyService';
import { defaultHistoryStore, setDefaultQuery } from '../store/historyStore';
import {
  buildHistoryQuery,
  DEFAULT_HISTORY_FILTER,
  resolveScope,
} from '../utils/historyQuery';

export function useHistoryCacheUpdates(): void {
  const profile = useProfile();
  const userId = profile.user.id;
  const scope = resolveScope(DEFAULT_HISTORY_FILTER, profile);
  const syncCount = useSyncStore(state => state.syncCount);

  // A layout effect sets the query before any screen's effect requests it.
  useLayoutEffect(() => {
    setDefaultQuery(buildHistoryQuery(DEFAULT_HISTORY_FILTER, scope, userId));
  }, [scope, userId]);

  useEffect(() => {
    if (syncCount > 0) {
      runInBackground(fetchFirstPage(defaultHistoryStore));
    }
  }, [syncCount]);

  useEffect(() => subscribeToClosedTasks(defaultHistoryStore), []);
}
