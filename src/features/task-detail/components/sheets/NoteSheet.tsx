/** The sheet that adds a note, online or offline. */
import { t } from '../../../../shared/i18n';
import { useNoteViewModel } from '../../viewmodels/useNoteViewModel';
import type { TextSheetProps } from '../../viewmodels/useTaskTextForm';
import { TaskTextSheet } from './TaskTextSheet';

export function NoteSheet(sheet: TextSheetProps) {
  const { form, isOffline } = useNoteViewModel(sheet);
  return (
    <TaskTextSheet
      sheet={sheet}
      form={form}
      title={t('taskDetail.actions.addNote')}
      field={{
        label: t('taskDetail.note.label'),
        placeholder: t('taskDetail.note.placeholder'),
        hint: isOffline ? t('taskDetail.note.offlineHint') : undefined,
      }}
      submitButton={{ label: t('taskDetail.note.save') }}
      dismissLabel={t('taskDetail.notYet')}
    />
  );
}
