/** Reads and changes tasks, and merges each response into the stores. */
import { apiClient } from '../api/apiClient';
import { toApiError } from '../api/apiError';
import type {
  AssignRequest,
  CancelRequest,
  CompleteRequest,
  PriorityRequest,
  TaskCreate,
  TaskDetail,
  TaskPage,
  TaskUpdate,
  TimelineEntry,
} from '../api/types';
import { mergePrinter, usePrinterStore } from '../store/printerStore';
import { getProfile } from '../store/sessionStore';
import { getListScopes, isTaskListed } from '../store/taskScopes';
import {
  getTasks,
  mergeTaskDetail,
  removeTask,
  retainTasks,
  useTaskStore,
} from '../store/taskStore';
import { mergeList, type VersionedRow } from '../store/versionedTable';
import { listChangedFields } from '../utils/taskFields';

export type TaskCommand =
  | { action: 'claim' | 'start' | 'pause' | 'release' }
  | ({ action: 'complete' } & Omit<CompleteRequest, 'version'>)
  | ({ action: 'assign' } & Omit<AssignRequest, 'version'>)
  | ({ action: 'priority' } & Omit<PriorityRequest, 'version'>)
  | ({ action: 'cancel' } & Omit<CancelRequest, 'version'>)
  | ({ action: 'edit' } & Omit<TaskUpdate, 'version'>);

function storeTaskDetail(detail: TaskDetail): TaskDetail {
  mergeTaskDetail(detail);
  // A closed task can name a deleted printer, which must stay out of the list.
  if (detail.printerId in usePrinterStore.getState().rowsById) {
    mergePrinter(detail.printer);
  }
  return detail;
}

export async function fetchTaskLists(): Promise<void> {
  const profile = getProfile();
  const expectedRows = getTasks().filter(task => isTaskListed(task, profile));
  const responses = await Promise.all(
    getListScopes(profile).map(scope =>
      apiClient.get<TaskPage>('/tasks', { params: { scope } }),
    ),
  );
  const fetchedRows = responses.flatMap(response => response.data.items);
  useTaskStore.setState(table => mergeList(table, expectedRows, fetchedRows));

  // Events also deliver tasks that are on no list; keep only the opened ones.
  const { detailsById } = useTaskStore.getState();
  retainTasks(task => isTaskListed(task, profile) || task.id in detailsById);
}

/** Resolves to null, and removes the stored row, if the user cannot view the task. */
export async function fetchTask(taskId: string): Promise<TaskDetail | null> {
  const storedRow = useTaskStore.getState().rowsById[taskId];
  try {
    const { data } = await apiClient.get<TaskDetail>(`/tasks/${taskId}`);
    return storeTaskDetail(data);
  } catch (error) {
    if (toApiError(error).code !== 'not_found') {
      throw error;
    }
    if (storedRow) {
      removeTask(storedRow);
    }
    return null;
  }
}

/** Creates a task. A retry with the same `task.id` returns the stored task. */
export async function createTask(task: TaskCreate): Promise<TaskDetail> {
  const { data } = await apiClient.post<TaskDetail>('/tasks', task);
  return storeTaskDetail(data);
}

async function sendCommand(
  task: VersionedRow,
  { action, ...fields }: TaskCommand,
): Promise<TaskDetail> {
  const body = { ...fields, version: task.version };
  const { data } =
    action === 'edit'
      ? await apiClient.patch<TaskDetail>(`/tasks/${task.id}`, body)
      : await apiClient.post<TaskDetail>(`/tasks/${task.id}/${action}`, body);
  return storeTaskDetail(data);
}

function isEntryForCommand(
  entry: TimelineEntry,
  command: TaskCommand,
): boolean {
  switch (command.action) {
    case 'start':
      return entry.action === 'start' || entry.action === 'resume';
    case 'assign':
      return (
        entry.action === 'assign' && entry.assigneeId === command.assigneeId
      );
    case 'priority':
      return entry.action === 'priority' && entry.priority === command.priority;
    default:
      return entry.action === command.action;
  }
}

/** False if the user changed their input after the attempt that succeeded. */
function hasCommandValues(task: TaskDetail, command: TaskCommand): boolean {
  switch (command.action) {
    case 'edit':
      return listChangedFields(task, command).length === 0;
    case 'complete':
      return task.resolution === command.resolution;
    case 'cancel':
      return task.cancelReason === (command.reason ?? null);
    default:
      return true;
  }
}

/**
 * Applies `command` to the given version of a task. After a conflict it reloads
 * the task and rejects, unless the timeline shows that an earlier attempt, whose
 * response was lost, had succeeded.
 */
export async function executeTaskCommand(
  task: VersionedRow,
  command: TaskCommand,
): Promise<TaskDetail> {
  const userId = getProfile().user.id;
  try {
    return await sendCommand(task, command);
  } catch (error) {
    const { status } = toApiError(error);
    if (status !== 403 && status !== 404 && status !== 409) {
      throw error;
    }
    const detail = await fetchTask(task.id);
    const isAlreadyApplied = detail?.notes.some(
      entry =>
        entry.taskVersion === task.version + 1 &&
        entry.authorId === userId &&
        isEntryForCommand(entry, command),
    );
    if (detail && isAlreadyApplied && hasCommandValues(detail, command)) {
      return detail;
    }
    throw error;
  }
}
