/** The organization's printers, stored once by id. */
import { mapValues, omit } from 'es-toolkit';

import type { PrinterDetail, PrinterSummary, TaskSummary } from '../api/types';
import {
  limitRecords,
  MAX_DETAIL_CACHE_BYTES,
  MAX_ROW_CACHE_BYTES,
} from './cacheLimit';
import { getOwnTasks } from './taskStore';
import { CACHE_WRITE_INTERVAL_MS, createUserStore } from './userStore';
import {
  EMPTY_TABLE,
  mergeDetail,
  mergeRows,
  removeRows,
  type VersionedTable,
} from './versionedTable';

type PrinterTable = VersionedTable<PrinterSummary, PrinterDetail>;

function limitPrinterTable(
  table: PrinterTable,
  userId: string,
): Partial<PrinterTable> {
  const printerIds = new Set(getOwnTasks(userId).map(task => task.printerId));
  const hasOwnTask = (printer: PrinterSummary): boolean =>
    printerIds.has(printer.id);
  return {
    rowsById: limitRecords(table.rowsById, MAX_ROW_CACHE_BYTES, hasOwnTask),
    detailsById: limitRecords(
      table.detailsById,
      MAX_DETAIL_CACHE_BYTES,
      hasOwnTask,
    ),
  };
}

export const [usePrinterStore, printerCache] = createUserStore<PrinterTable>({
  name: 'printers',
  version: 1,
  initialState: EMPTY_TABLE,
  writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
  limitState: limitPrinterTable,
});

/** Returns undefined for a printer that was deleted or is not loaded yet. */
export function usePrinter(printerId: string): PrinterSummary | undefined {
  return usePrinterStore(table => table.rowsById[printerId]);
}

export function mergePrinter(printer: PrinterSummary): void {
  usePrinterStore.setState(table => mergeRows(table, [printer]));
}

export function mergePrinterDetail(detail: PrinterDetail): void {
  const row = omit(detail, ['lastReadingAt', 'openIssues', 'recentTasks']);
  usePrinterStore.setState(table => mergeDetail(table, row, detail));
}

export function removePrinter(printerId: string): void {
  // A deleted printer never returns, so its tombstone covers every version.
  usePrinterStore.setState(table =>
    removeRows(table, [{ id: printerId, version: Infinity }]),
  );
}

export function retainRecentTasks(
  predicate: (task: TaskSummary) => boolean,
): void {
  usePrinterStore.setState(table => ({
    detailsById: mapValues(table.detailsById, detail => ({
      ...detail,
      recentTasks: detail.recentTasks.filter(predicate),
    })),
  }));
}
