/** The sheet that asks for a resolution and completes the task. */
import type { IssueSummary } from '../../../../shared/api/types';
import { NoticeBanner } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useCompleteViewModel } from '../../viewmodels/useCompleteViewModel';
import type { TextSheetProps } from '../../viewmodels/useTaskTextForm';
import { TaskTextSheet } from './TaskTextSheet';

type Props = TextSheetProps & { linkedIssues: IssueSummary[] };

export function CompleteSheet({ linkedIssues, ...sheet }: Props) {
  const { form, failedPhotoCount, disabledReason } =
    useCompleteViewModel(sheet);
  return (
    <TaskTextSheet
      sheet={sheet}
      form={form}
      title={t('taskDetail.complete.title')}
      field={{
        label: t('taskDetail.complete.label'),
        placeholder: t('taskDetail.complete.placeholder'),
      }}
      submitButton={{ label: t('taskDetail.complete.title') }}
      dismissLabel={t('taskDetail.notYet')}
      disabledReason={disabledReason}
    >
      {failedPhotoCount > 0 && (
        <NoticeBanner
          tone="warning"
          message={t('taskDetail.complete.failedPhotos', {
            count: failedPhotoCount,
          })}
        />
      )}
      {linkedIssues.length > 0 && (
        <NoticeBanner
          tone="success"
          message={t('taskDetail.complete.resolves', {
            count: linkedIssues.length,
            summaries: linkedIssues.map(issue => issue.summary).join(', '),
          })}
        />
      )}
    </TaskTextSheet>
  );
}
