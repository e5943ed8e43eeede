/** Fills a History store from the server and from task events. */
import { apiClient } from '../../../shared/api/apiClient';
import { toApiError } from '../../../shared/api/apiError';
import type { TaskPage } from '../../../shared/api/types';
import { getTasks, useTaskStore } from '../../../shared/store/taskStore';
import type { HistoryStore } from '../store/historyStore';
import {
  getNextCursor,
  insertClosedTasks,
  replaceFirstPage,
} from '../utils/historyPages';
import type { HistoryQuery } from '../utils/historyQuery';

async function requestPage(
  query: HistoryQuery,
  cursor?: string,
): Promise<TaskPage> {
  const { data } = await apiClient.get<TaskPage>('/tasks', {
    params: { scope: 'history', ...query, cursor },
  });
  return data;
}

function mergeClosedTasks(store: HistoryStore): void {
  const { pages, query } = store.getState();
  const mergedPages = insertClosedTasks(pages, query, getTasks());
  if (mergedPages !== pages) {
    store.setState({ pages: mergedPages });
  }
}

/** Adds tasks to `store` as they close. Returns the unsubscribe function. */
export function subscribeToClosedTasks(store: HistoryStore): () => void {
  return useTaskStore.subscribe(() => mergeClosedTasks(store));
}

export async function fetchFirstPage(store: HistoryStore): Promise<void> {
  const { query } = store.getState();
  const page = await requestPage(query);
  const state = store.getState();
  if (state.query === query) {
    const pages = replaceFirstPage(state.pages, page);
    store.setState({ pages, nextPageError: null });
    // The response lacks any task that closed while it was in transit.
    mergeClosedTasks(store);
  }
}

/** Appends the next page, if there is one. A failure is recorded in `store`. */
export async function fetchNextPage(store: HistoryStore): Promise<void> {
  const { query, pages, isLoadingNextPage } = store.getState();
  const cursor = getNextCursor(pages);
  if (cursor === null || isLoadingNextPage) {
    return;
  }
  store.setState({ isLoadingNextPage: true, nextPageError: null });
  try {
    const page = await requestPage(query, cursor);
    const state = store.getState();
    // A refresh may have replaced the pages that `cursor` continues.
    if (state.query === query && getNextCursor(state.pages) === cursor) {
      store.setState({ pages: [...state.pages, page] });
    }
  } catch (error) {
    store.setState({ nextPageError: toApiError(error) });
  } finally {
    store.setState({ isLoadingNextPage: false });
  }
}
