/**
 * A sheet with one text field. When the task no longer accepts the text, it
 * offers to keep it as a note.
 */
import type { ComponentProps, ReactNode } from 'react';

import {
  BottomSheet,
  type Button,
  ButtonRow,
  NoticeBanner,
  TextField,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { formatTaskReference } from '../../../../shared/utils/tasks';
import type {
  TaskTextForm,
  TextSheetProps,
} from '../../viewmodels/useTaskTextForm';

type Props = {
  sheet: TextSheetProps;
  form: TaskTextForm;
  title: string;
  field: {
    label: string;
    placeholder: string;
    hint?: string;
    isOptional?: boolean;
  };
  submitButton: Pick<ComponentProps<typeof Button>, 'label' | 'variant'>;
  dismissLabel: string;
  disabledReason?: string | null;
  /** Content above the field. */
  introduction?: ReactNode;
  /** Content below the field. */
  children?: ReactNode;
};

export function TaskTextSheet({
  sheet,
  form,
  title,
  field,
  submitButton,
  dismissLabel,
  disabledReason = null,
  introduction,
  children,
}: Props) {
  const { conflict } = form;
  const hasConflict = conflict !== null;
  const footer = hasConflict ? (
    <ButtonRow
      secondary={{
        label: t('taskDetail.conflict.discard'),
        variant: 'dangerTonal',
        onPress: form.clearAndClose,
      }}
      primary={{ label: t('taskDetail.conflict.keep'), onPress: form.submit }}
    />
  ) : (
    <ButtonRow
      secondary={{ label: dismissLabel, onPress: form.close }}
      primary={{
        ...submitButton,
        isLoading: form.isSubmitting,
        isDisabled: disabledReason !== null,
        onPress: form.submit,
      }}
    />
  );

  return (
    <BottomSheet
      isVisible={sheet.isVisible}
      onClose={form.close}
      title={hasConflict ? t('taskDetail.conflict.title') : title}
      subtitle={formatTaskReference(sheet.lastKnownTask)}
      errorMessage={hasConflict ? null : form.errorMessage}
      disabledReason={hasConflict ? null : disabledReason}
      footer={footer}
    >
      {hasConflict ? (
        <NoticeBanner
          tone="danger"
          title={t('errors.version_conflict')}
          message={conflict}
        />
      ) : (
        introduction
      )}
      <TextField
        {...field}
        multiline
        autoFocus={!field.isOptional && !hasConflict}
        control={form.control}
        name="text"
      />
      {!hasConflict && children}
    </BottomSheet>
  );
}
