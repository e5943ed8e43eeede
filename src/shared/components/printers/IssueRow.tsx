/** A row for an issue: its summary, source and report times. */
import type { ComponentProps } from 'react';

import type { IssueSummary } from '../../api/types';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';
import { IconTile } from '../indicators/IconTile';
import { ListRow } from '../lists/ListRow';

type Props = Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> & { issue: IssueSummary };

export function IssueRow({ issue, ...rowProps }: Props) {
  const time = formatTimestamp(issue.lastReportedAt, useCurrentMinute());
  const isResolved = issue.state === 'resolved';
  return (
    <ListRow
      {...rowProps}
      title={issue.summary}
      subtitle={joinDetails(
        isResolved && t('common.issue.resolved'),
        t(`enums.issueSource.${issue.source}`),
        issue.reportCount > 1
          ? t('common.issue.repeated', { count: issue.reportCount, time })
          : time,
      )}
      leading={
        <IconTile
          size="small"
          icon={isResolved ? 'check' : 'alert-outline'}
          tone={isResolved ? 'success' : 'danger'}
        />
      }
    />
  );
}
