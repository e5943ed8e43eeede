/** Sends queued notes in order, with one request in flight. */
import { isSessionEndError, toApiError } from '../../../shared/api/apiError';
import {
  getNextWaitingNote,
  type QueuedNote,
  removeQueuedNote,
  setQueuedNoteError,
} from '../store/noteQueueStore';
import { isRetryable, postNote } from './noteApi';

let currentRun: Promise<boolean> | null = null;

/** Resolves to false if the note must be sent again before any later one. */
async function sendQueuedNote(note: QueuedNote): Promise<boolean> {
  const { id, taskId, taskVersion, text, queuedAt } = note;
  try {
    await postNote(taskId, { id, text, version: taskVersion, queuedAt });
    removeQueuedNote(id);
  } catch (cause) {
    const error = toApiError(cause);
    if (isRetryable(error) || isSessionEndError(error)) {
      return false;
    }
    setQueuedNoteError(id, error.code);
  }
  return true;
}

async function sendWaitingNotes(): Promise<boolean> {
  for (let note = getNextWaitingNote(); note; note = getNextWaitingNote()) {
    if (!(await sendQueuedNote(note))) {
      return false;
    }
  }
  return true;
}

/** Resolves to true when no note is waiting, or to false after a retryable failure. */
export function flushNoteQueue(): Promise<boolean> {
  currentRun ??= sendWaitingNotes().finally(() => {
    currentRun = null;
  });
  return currentRun;
}
