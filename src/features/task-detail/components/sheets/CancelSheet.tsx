/** The sheet that confirms cancelling a task, with an optional reason. */
import { ThemedText } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useCancelViewModel } from '../../viewmodels/useCancelViewModel';
import type { TextSheetProps } from '../../viewmodels/useTaskTextForm';
import { TaskTextSheet } from './TaskTextSheet';

type Props = TextSheetProps & { linkedIssueCount: number };

export function CancelSheet({ linkedIssueCount, ...sheet }: Props) {
  const { form, disabledReason } = useCancelViewModel(sheet);
  return (
    <TaskTextSheet
      sheet={sheet}
      form={form}
      title={t('taskDetail.cancel.title')}
      introduction={
        <ThemedText color="secondaryText">
          {t('taskDetail.cancel.message')}
          {linkedIssueCount > 0 &&
            ` ${t('taskDetail.cancel.reopens', { count: linkedIssueCount })}`}
        </ThemedText>
      }
      field={{
        label: t('taskDetail.cancel.label'),
        placeholder: t('taskDetail.cancel.placeholder'),
        isOptional: true,
      }}
      submitButton={{
        label: t('taskDetail.actions.cancel'),
        variant: 'danger',
      }}
      dismissLabel={t('taskDetail.keepTask')}
      disabledReason={disabledReason}
    />
  );
}
