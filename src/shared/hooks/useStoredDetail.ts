/** Hooks that show a task or printer from its store while they refetch it. */
import { useCallback, useEffect } from 'react';

import type {
  PrinterDetail,
  PrinterSummary,
  TaskDetail,
  TaskSummary,
} from '../api/types';
import { fetchPrinter } from '../services/printerService';
import { fetchTask } from '../services/taskService';
import { usePrinter, usePrinterStore } from '../store/printerStore';
import { useTaskStore } from '../store/taskStore';
import type { LoadState } from './loadState';
import { useRemoteData } from './useRemoteData';

/** The load state describes `detail`; `row` is often available before it. */
type StoredDetail<Row, Detail> = LoadState & {
  /** The current row. Prefer it to the same fields of `detail`. */
  row: Row | undefined;
  detail: Detail | undefined;
  /** True when the record was deleted or the user can no longer view it. */
  isNotFound: boolean;
};

function useStoredDetail<Row, Detail>(
  id: string,
  fetchDetail: (id: string) => Promise<Detail | null>,
  row: Row | undefined,
  detail: Detail | undefined,
): StoredDetail<Row, Detail> {
  const hasContent = detail !== undefined;
  const load = useCallback(() => fetchDetail(id), [fetchDetail, id]);
  const { data, reload, error, isRefreshing, refresh } = useRemoteData(
    load,
    hasContent,
  );

  // The store contradicts the last response after an event removed or restored
  // the row. Only the server can tell whether the record is visible now.
  const isResponseOutdated =
    data !== undefined && (data === null) !== (row === undefined);
  useEffect(() => {
    if (isResponseOutdated) {
      void reload();
    }
  }, [isResponseOutdated, reload]);

  const isNotFound = data === null && row === undefined;
  const isLoading = !hasContent && !isNotFound && error === null;
  return {
    row,
    detail,
    isNotFound,
    isLoading,
    hasContent,
    error,
    isRefreshing,
    refresh,
  };
}

export function useTaskDetail(
  taskId: string,
): StoredDetail<TaskSummary, TaskDetail> {
  const row = useTaskStore(table => table.rowsById[taskId]);
  const detail = useTaskStore(table => table.detailsById[taskId]);
  return useStoredDetail(taskId, fetchTask, row, detail);
}

export function usePrinterDetail(
  printerId: string,
): StoredDetail<PrinterSummary, PrinterDetail> {
  const row = usePrinter(printerId);
  const detail = usePrinterStore(table => table.detailsById[printerId]);
  return useStoredDetail(printerId, fetchPrinter, row, detail);
}
