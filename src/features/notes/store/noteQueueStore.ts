/** Notes that the server has not accepted yet, oldest first. */
import type { ApiErrorCode } from '../../../shared/api/apiError';
import { createUserStore } from '../../../shared/store/userStore';

/**
 * Stored format version 1. A change to this type needs a new version and a
 * migration, since a queue can hold a user's only copy of a note.
 */
export type QueuedNote = {
  id: string;
  taskId: string;
  taskNumber: number;
  taskTitle: string;
  taskVersion: number;
  text: string;
  queuedAt: string;
  /** Why the server rejected the note; null while it waits to be sent. */
  errorCode: ApiErrorCode | null;
};

export const [useNoteQueueStore, noteQueueStorage] = createUserStore<{
  notes: QueuedNote[];
}>({
  name: 'noteQueue',
  version: 1,
  initialState: { notes: [] },
  writeIntervalMs: 0,
});

export function useQueuedNotes(): QueuedNote[] {
  return useNoteQueueStore(state => state.notes);
}

export function getQueuedNotes(): QueuedNote[] {
  return useNoteQueueStore.getState().notes;
}

export function getNextWaitingNote(): QueuedNote | undefined {
  return getQueuedNotes().find(note => note.errorCode === null);
}

export function appendQueuedNote(note: QueuedNote): void {
  useNoteQueueStore.setState(({ notes }) => ({ notes: [...notes, note] }));
}

export function removeQueuedNote(noteId: string): void {
  useNoteQueueStore.setState(({ notes }) => ({
    notes: notes.filter(note => note.id !== noteId),
  }));
}

export function setQueuedNoteError(
  noteId: string,
  errorCode: ApiErrorCode | null,
): void {
  useNoteQueueStore.setState(({ notes }) => ({
    notes: notes.map(note =>
      note.id === noteId ? { ...note, errorCode } : note,
    ),
  }));
}
