/** Merges each WebSocket event into the stores. */
import { receiveNotification } from '../../features/notifications';
import { runInBackground } from '../../shared/api/runInBackground';
import type { ServerEvent, TaskSummary } from '../../shared/api/types';
import { fetchPrinter } from '../../shared/services/printerService';
import { resetTaskVisibility } from '../../shared/services/profileService';
import { synchronize } from '../../shared/services/syncService';
import { fetchTask } from '../../shared/services/taskService';
import {
  mergePrinter,
  removePrinter,
  usePrinterStore,
} from '../../shared/store/printerStore';
import { getProfile } from '../../shared/store/sessionStore';
import { isTaskInScope } from '../../shared/store/taskScopes';
import {
  mergeTask,
  removeTask,
  useTaskStore,
} from '../../shared/store/taskStore';
import type { VersionedRow } from '../../shared/store/versionedTable';

// The user's own tasks and their printers are cached before they are opened,
// for offline use.
function isOwnTask(task: TaskSummary | undefined): boolean {
  return (
    task !== undefined && isTaskInScope(task, 'mine', getProfile().user.id)
  );
}

// Events carry rows only, so a cached detail has to be fetched again.
function refetchCachedPrinter(printerId: string): void {
  if (printerId in usePrinterStore.getState().detailsById) {
    runInBackground(fetchPrinter(printerId));
  }
}

function refetchCachedTask(taskId: string): void {
  const { rowsById, detailsById } = useTaskStore.getState();
  if (taskId in detailsById || isOwnTask(rowsById[taskId])) {
    runInBackground(fetchTask(taskId));
  }
}

function handleTaskChange(task: TaskSummary): void {
  mergeTask(task);
  if (useTaskStore.getState().detailsById[task.id]?.version !== task.version) {
    refetchCachedTask(task.id);
  }
  if (isOwnTask(task)) {
    runInBackground(fetchPrinter(task.printerId));
  } else {
    refetchCachedPrinter(task.printerId);
  }
}

function handleTaskRemoval(removal: VersionedRow): void {
  const row = useTaskStore.getState().rowsById[removal.id];
  removeTask(removal);
  if (row) {
    refetchCachedPrinter(row.printerId);
  }
}

export function handleServerEvent(event: ServerEvent): void {
  switch (event.type) {
    case 'task.created':
    case 'task.updated':
      return handleTaskChange(event.data);
    case 'task.removed':
      return handleTaskRemoval(event.data);
    case 'timeline.updated':
      return refetchCachedTask(event.data.taskId);
    case 'printer.updated':
      mergePrinter(event.data);
      return refetchCachedPrinter(event.data.id);
    case 'printer.removed':
      return removePrinter(event.data.id);
    case 'notification.created':
      return receiveNotification(event.data);
    case 'access.changed':
      resetTaskVisibility();
      return runInBackground(synchronize());
  }
}
