import { synchronize } from '../services/syncService';
import { useIsOffline } from '../store/connectionStore';
import { useSyncStore } from '../store/syncStore';
import { getLoadStatus, type LoadState } from './loadState';
import { useAsyncAction } from './useAsyncAction';

/** Returns the load state of the task and printer lists. */
export function useListSync(): LoadState {
  const hasContent = useSyncStore(state => state.lastSyncedAt !== null);
  const error = useSyncStore(state => state.error);
  const isOffline = useIsOffline();
  const { run: refresh, isPending: isRefreshing } = useAsyncAction(synchronize);
  return {
    ...getLoadStatus(hasContent, isRefreshing ? null : error, isOffline),
    isRefreshing,
    refresh,
  };
}
