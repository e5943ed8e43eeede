/** The issues that a task was created to resolve. */
import type { IssueSummary } from '../../../shared/api/types';
import { IssueRow, RowGroup, SectionHeading } from '../../../shared/components';
import { t } from '../../../shared/i18n';

type Props = { issues: IssueSummary[] };

export function LinkedIssues({ issues }: Props) {
  if (issues.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('taskDetail.linkedIssues')} />
      <RowGroup>
        {issues.map(issue => (
          <IssueRow key={issue.id} issue={issue} />
        ))}
      </RowGroup>
    </>
  );
}
