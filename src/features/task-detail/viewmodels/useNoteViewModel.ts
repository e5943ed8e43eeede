/** State and handlers of the Add note sheet. */
import { useIsOffline } from '../../../shared/store/connectionStore';
import { submitNote } from '../../notes';
import { describeClosure } from '../utils/taskConflict';
import { noteSchema } from '../utils/textSchemas';
import { type TextSheetProps, useTaskDraftForm } from './useTaskTextForm';

export function useNoteViewModel(sheet: TextSheetProps) {
  const form = useTaskDraftForm('note', sheet, {
    schema: noteSchema,
    conflict: describeClosure(sheet.task, sheet.isNotFound),
    submitText: text => submitNote(sheet.lastKnownTask, text),
    onSubmitted: sheet.onNoteAdded,
  });
  return { form, isOffline: useIsOffline() };
}
