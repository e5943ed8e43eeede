/** Sending notes, the offline note queue, and note and resolution drafts. */
export { QueuedNoteFailure } from './components/QueuedNoteFailure';
export { QueuedNoteTag } from './components/QueuedNoteTag';
export { flushNoteQueue } from './services/noteQueueService';
export { enqueueNote, submitNote } from './services/noteService';
export {
  draftStorage,
  saveDraft,
  useDraft,
  type DraftKind,
  type NoteTask,
} from './store/draftStore';
export {
  getQueuedNotes,
  noteQueueStorage,
  useQueuedNotes,
  type QueuedNote,
} from './store/noteQueueStore';
export { useNoteQueueSender } from './viewmodels/useNoteQueueSender';
