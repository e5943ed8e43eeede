/** Unsent note and resolution text, kept across restarts and sign-outs. */
import { omit, pick } from 'es-toolkit';

import type { TaskSummary } from '../../../shared/api/types';
import { createUserStore } from '../../../shared/store/userStore';

const NOTE_TASK_FIELDS = ['id', 'taskNumber', 'title', 'version'] as const;

/** The fields that queueing a note needs, even after its task left the store. */
export type NoteTask = Pick<TaskSummary, (typeof NOTE_TASK_FIELDS)[number]>;

export type DraftKind = 'note' | 'resolution';

/** Stored format version 1. A change to this type needs a migration. */
type Draft = { task: NoteTask; text: string };

const [useDraftStore, draftStorage] = createUserStore<{
  draftsByKey: Record<string, Draft>;
}>({
  name: 'drafts',
  version: 1,
  initialState: { draftsByKey: {} },
  writeIntervalMs: 300,
});

export { draftStorage };

function getDraftKey(kind: DraftKind, taskId: string): string {
  return `${kind}:${taskId}`;
}

export function useDraft(kind: DraftKind, taskId: string): Draft | undefined {
  return useDraftStore(state => state.draftsByKey[getDraftKey(kind, taskId)]);
}

/** Saves a draft. Empty `text` deletes it. */
export function saveDraft(kind: DraftKind, task: NoteTask, text: string): void {
  const key = getDraftKey(kind, task.id);
  const draft = { task: pick(task, NOTE_TASK_FIELDS), text };
  useDraftStore.setState(({ draftsByKey }) => ({
    draftsByKey:
      text === '' ? omit(draftsByKey, [key]) : { ...draftsByKey, [key]: draft },
  }));
}
