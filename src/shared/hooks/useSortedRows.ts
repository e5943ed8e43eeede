/** All stored tasks and printers, in display order. */
import type { PrinterSummary, TaskSummary } from '../api/types';
import { usePrinterStore } from '../store/printerStore';
import { createRowSorter } from '../store/rowSorter';
import { useTaskStore } from '../store/taskStore';
import { compareTasks } from '../utils/tasks';
import { compareNames } from '../utils/text';

const sortTasks = createRowSorter<TaskSummary>(compareTasks);
const sortPrinters = createRowSorter<PrinterSummary>(
  (first, second) =>
    compareNames(first.name, second.name) ||
    compareNames(first.serial, second.serial),
);

export function useSortedTasks(): TaskSummary[] {
  return useTaskStore(table => sortTasks(table.rowsById));
}

export function useSortedPrinters(): PrinterSummary[] {
  return usePrinterStore(table => sortPrinters(table.rowsById));
}
