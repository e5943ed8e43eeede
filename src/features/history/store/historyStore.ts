/**
 * One store per History query. The default query's store persists its first
 * page; the store of any other query lasts as long as its filter.
 */
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { ApiError } from '../../../shared/api/apiError';
import { runInBackground } from '../../../shared/api/runInBackground';
import type { TaskPage } from '../../../shared/api/types';
import {
  CACHE_WRITE_INTERVAL_MS,
  createUserStore,
} from '../../../shared/store/userStore';
import { type HistoryQuery, matchesQuery } from '../utils/historyQuery';

type HistoryState = {
  query: HistoryQuery;
  /** Empty until the first page is known. */
  pages: TaskPage[];
  isLoadingNextPage: boolean;
  nextPageError: ApiError | null;
};

export type HistoryStore = StoreApi<HistoryState>;

const INITIAL_STATE: HistoryState = {
  query: {},
  pages: [],
  isLoadingNextPage: false,
  nextPageError: null,
};

export const [defaultHistoryStore, historyCache] =
  createUserStore<HistoryState>({
    name: 'history',
    version: 1,
    initialState: INITIAL_STATE,
    writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
    limitState: ({ query, pages }) => ({ query, pages: pages.slice(0, 1) }),
  });

/**
 * Starts from the cached tasks if `query` selects a subset of them, so that
 * filters work offline. A keyset cursor stays valid under any filter.
 */
function deriveState(query: HistoryQuery): HistoryState {
  const cache = defaultHistoryStore.getState();
  const isSubset = [undefined, query.assigneeId].includes(
    cache.query.assigneeId,
  );
  const pages = (isSubset ? cache.pages : []).map(page => ({
    ...page,
    items: page.items.filter(task => matchesQuery(task, query)),
  }));
  return { ...INITIAL_STATE, query, pages };
}

/** Changes the cached query, and evicts the tasks that it does not match. */
export function setDefaultQuery(query: HistoryQuery): void {
  if (!isEqual(query, defaultHistoryStore.getState().query)) {
    defaultHistoryStore.setState(deriveState(query));
    runInBackground(historyCache.flush());
  }
}

export function createHistoryStore(query: HistoryQuery): HistoryStore {
  return createStore(() => deriveState(query));
}
