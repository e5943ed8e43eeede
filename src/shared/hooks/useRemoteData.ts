import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { type ApiError, toApiError } from '../api/apiError';
import { useIsOffline } from '../store/connectionStore';
import { useSyncStore } from '../store/syncStore';
import { getLoadStatus, type LoadState } from './loadState';
import { useAsyncAction } from './useAsyncAction';

export type RemoteData<Data> = LoadState & {
  data: Data | undefined;
  /** Loads again without the pull-to-refresh indicator. It never rejects. */
  reload: () => Promise<void>;
};

/**
 * Loads server data when the screen gains focus and after each synchronization.
 * `load` must be stable; a new function discards the previous data.
 * `hasCachedContent` says that the screen can already show content from a store.
 */
export function useRemoteData<Data>(
  load: () => Promise<Data>,
  hasCachedContent = false,
): RemoteData<Data> {
  const [result, setResult] = useState<{ load: typeof load; data: Data }>();
  const [failure, setFailure] = useState<{
    load: typeof load;
    error: ApiError;
  }>();
  const latestRequestId = useRef(0);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const syncCount = useSyncStore(state => state.syncCount);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    return load().then(
      data => {
        if (requestId === latestRequestId.current) {
          setResult({ load, data });
          setFailure(undefined);
        }
      },
      (error: unknown) => {
        if (requestId === latestRequestId.current) {
          setFailure({ load, error: toApiError(error) });
        }
      },
    );
  }, [load]);

  useEffect(() => {
    if (isFocused && !isOffline) {
      void reload();
    }
  }, [reload, isFocused, isOffline, syncCount]);

  const { run: refresh, isPending: isRefreshing } = useAsyncAction(reload);
  const data = result?.load === load ? result.data : undefined;
  const error = failure?.load === load && !isRefreshing ? failure.error : null;
  return {
    ...getLoadStatus(hasCachedContent || data !== undefined, error, isOffline),
    isRefreshing,
    refresh,
    data,
    reload,
  };
}
