/** Every task that the app knows, stored once by id. */
import { keyBy, omit, unionBy } from 'es-toolkit';

import type { TaskDetail, TaskSummary, TimelineEntry } from '../api/types';
import {
  limitRecords,
  MAX_DETAIL_CACHE_BYTES,
  MAX_ROW_CACHE_BYTES,
} from './cacheLimit';
import { isTaskInScope } from './taskScopes';
import { CACHE_WRITE_INTERVAL_MS, createUserStore } from './userStore';
import {
  EMPTY_TABLE,
  mergeDetail,
  mergeRows,
  removeRows,
  type VersionedRow,
  type VersionedTable,
} from './versionedTable';

type TaskTable = VersionedTable<TaskSummary, TaskDetail>;

function limitTaskTable(table: TaskTable, userId: string): Partial<TaskTable> {
  const isOwnTask = (task: TaskSummary): boolean =>
    isTaskInScope(task, 'mine', userId);
  return {
    rowsById: limitRecords(table.rowsById, MAX_ROW_CACHE_BYTES, isOwnTask),
    detailsById: limitRecords(
      table.detailsById,
      MAX_DETAIL_CACHE_BYTES,
      isOwnTask,
    ),
  };
}

export const [useTaskStore, taskCache] = createUserStore<TaskTable>({
  name: 'tasks',
  version: 1,
  initialState: EMPTY_TABLE,
  writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
  limitState: limitTaskTable,
});

export function getTasks(): TaskSummary[] {
  return Object.values(useTaskStore.getState().rowsById);
}

export function getOwnTasks(userId: string): TaskSummary[] {
  return getTasks().filter(task => isTaskInScope(task, 'mine', userId));
}

export function mergeTask(task: TaskSummary): void {
  useTaskStore.setState(table => mergeRows(table, [task]));
}

function countTimelineItems(detail: TaskDetail): number {
  return detail.notes.length + detail.photos.length;
}

export function mergeTaskDetail(detail: TaskDetail): void {
  const storedDetail = useTaskStore.getState().detailsById[detail.id];
  // Notes and photos leave `version` unchanged. They are append-only, so their
  // count orders two responses.
  if (
    storedDetail &&
    countTimelineItems(detail) < countTimelineItems(storedDetail)
  ) {
    return;
  }
  const row = omit(detail, [
    'issueIds',
    'issues',
    'notes',
    'photos',
    'printer',
  ]);
  useTaskStore.setState(table => mergeDetail(table, row, detail));
}

export function appendTimelineEntry(entry: TimelineEntry): void {
  const { detailsById } = useTaskStore.getState();
  const detail = detailsById[entry.taskId];
  if (detail) {
    const notes = unionBy(detail.notes, [entry], note => note.id);
    useTaskStore.setState({
      detailsById: { ...detailsById, [detail.id]: { ...detail, notes } },
    });
  }
}

export function removeTask(removal: VersionedRow): void {
  useTaskStore.setState(table => removeRows(table, [removal]));
}

/** Evicts all other tasks without tombstones, so a later fetch can restore them. */
export function retainTasks(predicate: (task: TaskSummary) => boolean): void {
  useTaskStore.setState(table => {
    const rowsById = keyBy(
      Object.values(table.rowsById).filter(predicate),
      task => task.id,
    );
    const details = Object.values(table.detailsById).filter(
      ({ id }) => id in rowsById,
    );
    return { rowsById, detailsById: keyBy(details, detail => detail.id) };
  });
}
