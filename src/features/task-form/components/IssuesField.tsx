/** Checkboxes for the printer's issues. It is absent when there are none. */
import { useWatch } from 'react-hook-form';

import {
  FieldFrame,
  IssueRow,
  LoadErrorBanner,
  RowGroup,
  RowGroupSkeleton,
  SelectionMark,
} from '../../../shared/components';
import { usePrinterDetail } from '../../../shared/hooks/useStoredDetail';
import { t } from '../../../shared/i18n';
import { listLinkableIssues } from '../utils/issueLinks';
import type { TaskFormState } from '../viewmodels/useTaskForm';

type Props = { form: TaskFormState };

export function IssuesField({ form }: Props) {
  const issueIds = useWatch({ control: form.control, name: 'issueIds' });
  const { row, detail, error, refresh } = usePrinterDetail(form.printerId);
  const issues = listLinkableIssues(detail, form.taskId);

  if (!detail && row?.openIssueCount) {
    return error ? (
      <LoadErrorBanner
        title={t('taskForm.issues.loadFailed')}
        error={error}
        onRetry={refresh}
      />
    ) : (
      <RowGroupSkeleton rowCount={1} />
    );
  }
  if (issues.length === 0) {
    return null;
  }
  return (
    <FieldFrame
      label={t('taskForm.issues.label')}
      hint={t('taskForm.issues.hint')}
      isOptional
    >
      <RowGroup>
        {issues.map(issue => {
          const isChecked = issueIds.includes(issue.id);
          return (
            <IssueRow
              key={issue.id}
              issue={issue}
              role="checkbox"
              maxTitleLines={3}
              isChecked={isChecked}
              trailing={<SelectionMark type="checkbox" isChecked={isChecked} />}
              onPress={() => form.toggleIssue(issue)}
            />
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}
