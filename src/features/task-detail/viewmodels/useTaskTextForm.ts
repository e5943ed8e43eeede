/** The one-field form that the Note, Complete and Cancel sheets share. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { TaskSummary } from '../../../shared/api/types';
import {
  type SheetProps,
  showSuccessToast,
  useFormSubmission,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatTaskReference } from '../../../shared/utils/tasks';
import {
  type DraftKind,
  enqueueNote,
  type NoteTask,
  saveDraft,
  useDraft,
} from '../../notes';
import { noteSchema, type TextSchema } from '../utils/textSchemas';

/** A text sheet outlives `task`, so that its text can still become a note. */
export type TextSheetProps = SheetProps & {
  lastKnownTask: NoteTask;
  task: TaskSummary | undefined;
  isNotFound: boolean;
  onNoteAdded: () => void;
};

type Options = {
  schema: TextSchema;
  /** Why `submitText` cannot succeed any more. The form then queues a note. */
  conflict: string | null;
  /** The text that the task holds once `submitText` has succeeded. */
  acceptedText?: string | null;
  submitText: (text: string) => Promise<unknown>;
  onSubmitted?: () => void;
  initialText?: string;
  onTextChange?: (text: string) => void;
};

export type TaskTextForm = ReturnType<typeof useTaskTextForm>;

export function useTaskTextForm(sheet: TextSheetProps, options: Options) {
  const { schema, conflict, acceptedText, initialText = '' } = options;
  const form = useForm({
    resolver: zodResolver(conflict === null ? schema : noteSchema),
    defaultValues: { text: initialText },
  });

  const reportText = useEffectEvent((text: string) =>
    options.onTextChange?.(text),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => reportText(values.text),
      }),
    [form],
  );

  function clearAndClose(): void {
    form.reset({ text: '' });
    sheet.onClose();
  }

  /** Closes the sheet, unless the user has typed more during the request. */
  function removeSentText(sentText: string): void {
    const remainingText = form
      .getValues('text')
      .replace(sentText, '')
      .trimStart();
    if (remainingText === '') {
      clearAndClose();
    } else {
      form.setValue('text', remainingText);
    }
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmission(
    form,
    async ({ text }) => {
      if (conflict === null) {
        await options.submitText(text);
        options.onSubmitted?.();
      } else {
        await enqueueNote(sheet.lastKnownTask, text);
        sheet.onNoteAdded();
        // The timeline is hidden if the user can no longer view the task.
        showSuccessToast(
          t('taskDetail.conflict.kept'),
          formatTaskReference(sheet.lastKnownTask),
        );
      }
      removeSentText(text);
    },
  );

  // The event of the user's own change can arrive before its response, or the
  // response can be lost. Neither is a conflict, and empty text needs no offer.
  const typedText = useWatch({ control: form.control, name: 'text' }).trim();
  const hasTaskChanged = conflict !== null && !isSubmitting;
  const hasUnsentText = typedText !== '' && typedText !== acceptedText;
  const finishForm = useEffectEvent(() => {
    if (typedText === acceptedText && sheet.isVisible) {
      options.onSubmitted?.();
    }
    clearAndClose();
  });
  useEffect(() => {
    if (hasTaskChanged && !hasUnsentText) {
      finishForm();
    }
  }, [hasTaskChanged, hasUnsentText]);

  return {
    control: form.control,
    conflict: hasTaskChanged && hasUnsentText ? conflict : null,
    errorMessage,
    isSubmitting,
    submit,
    clearAndClose,
    close: () => {
      form.clearErrors();
      sheet.onClose();
    },
  };
}

/** A text form whose text is saved as a draft on every change. */
export function useTaskDraftForm(
  kind: DraftKind,
  sheet: TextSheetProps,
  options: Options,
): TaskTextForm {
  const draft = useDraft(kind, sheet.lastKnownTask.id);
  return useTaskTextForm(sheet, {
    ...options,
    initialText: draft?.text,
    onTextChange: text => saveDraft(kind, sheet.lastKnownTask, text.trim()),
  });
}
