/** The outcome of the last synchronization of profile, tasks and printers. */
import type { ApiError } from '../api/apiError';
import { CACHE_WRITE_INTERVAL_MS, createUserStore } from './userStore';

type SyncState = {
  /** When the stores were last known to be current; null before the first load. */
  lastSyncedAt: string | null;
  /** Increments after each synchronization, so that other data can reload. */
  syncCount: number;
  error: ApiError | null;
};

export const [useSyncStore, syncCache] = createUserStore<SyncState>({
  name: 'sync',
  version: 1,
  initialState: { lastSyncedAt: null, syncCount: 0, error: null },
  writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
  limitState: ({ lastSyncedAt }) => ({ lastSyncedAt }),
});

export function recordSynchronization(): void {
  useSyncStore.setState(({ syncCount }) => ({
    lastSyncedAt: new Date().toISOString(),
    syncCount: syncCount + 1,
    error: null,
  }));
}

/** Advances `lastSyncedAt` while an open socket keeps synchronized stores current. */
export function recordHeartbeat(): void {
  const { lastSyncedAt, error } = useSyncStore.getState();
  if (lastSyncedAt !== null && error === null) {
    useSyncStore.setState({ lastSyncedAt: new Date().toISOString() });
  }
}
