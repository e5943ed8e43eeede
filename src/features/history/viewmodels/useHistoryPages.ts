/** Loads the pages of a History store while the screen is in focus. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRemoteData } from '../../../shared/hooks/useRemoteData';
import { useIsOffline } from '../../../shared/store/connectionStore';
import {
  fetchFirstPage,
  fetchNextPage,
  subscribeToClosedTasks,
} from '../services/historyService';
import type { HistoryStore } from '../store/historyStore';
import {
  getNextCursor,
  groupTasksByDay,
  listPageTasks,
} from '../utils/historyPages';

export function useHistoryPages(store: HistoryStore) {
  const { query, pages, isLoadingNextPage, nextPageError } = useStore(store);
  const isOffline = useIsOffline();
  const sections = useMemo(
    () => groupTasksByDay(listPageTasks(pages)),
    [pages],
  );
  const isComplete = pages.length > 0 && getNextCursor(pages) === null;
  const hasContent = sections.length > 0 || isComplete;
  const hasNextPage = hasContent && !isComplete;

  const { error, isRefreshing, refresh } = useRemoteData(
    useCallback(() => fetchFirstPage(store), [store]),
    hasContent,
  );
  useFocusEffect(useCallback(() => subscribeToClosedTasks(store), [store]));

  const loadNextPage = (): void => void fetchNextPage(store);

  return {
    queryKey: JSON.stringify(query),
    sections,
    hasContent,
    error,
    isRefreshing,
    refresh,
    isOffline,
    hasNextPage,
    isLoadingNextPage,
    nextPageError,
    loadNextPage,
    // After a failure only Retry loads again, so that scrolling cannot loop.
    handleEndReached: (): void => {
      if (hasNextPage && nextPageError === null && !isOffline) {
        loadNextPage();
      }
    },
  };
}
