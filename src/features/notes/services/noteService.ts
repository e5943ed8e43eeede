/** Adds a note to a task, directly or through the queue. */
import { v4 as generateUuid } from 'uuid';

import { isSessionEndError, toApiError } from '../../../shared/api/apiError';
import { fetchTask } from '../../../shared/services/taskService';
import { getIsOffline } from '../../../shared/store/connectionStore';
import type { NoteTask } from '../store/draftStore';
import {
  appendQueuedNote,
  getNextWaitingNote,
  noteQueueStorage,
  removeQueuedNote,
} from '../store/noteQueueStore';
import { isRetryable, postNote } from './noteApi';

/** Resolves when the note is stored on the device. */
export async function enqueueNote(
  task: NoteTask,
  text: string,
  id: string = generateUuid(),
): Promise<void> {
  if (!noteQueueStorage.isWritable()) {
    throw new Error(`note queue is not writable: note_id=${id}`);
  }
  appendQueuedNote({
    id,
    taskId: task.id,
    taskNumber: task.taskNumber,
    taskTitle: task.title,
    taskVersion: task.version,
    text,
    queuedAt: new Date().toISOString(),
    errorCode: null,
  });
  try {
    await noteQueueStorage.flush();
  } catch (error) {
    // The caller keeps the text, so a second attempt must not duplicate it.
    removeQueuedNote(id);
    throw error;
  }
}

/** Rejects, after reloading the task, if the server refuses the note. */
export async function submitNote(task: NoteTask, text: string): Promise<void> {
  const id = generateUuid();
  if (getIsOffline() || getNextWaitingNote()) {
    return enqueueNote(task, text, id);
  }
  try {
    await postNote(task.id, { id, text, version: task.version });
  } catch (cause) {
    const error = toApiError(cause);
    // The queue closes with the session, so the text stays in the draft.
    if (isSessionEndError(error)) {
      throw error;
    }
    if (isRetryable(error)) {
      return enqueueNote(task, text, id);
    }
    await fetchTask(task.id);
    throw error;
  }
}
