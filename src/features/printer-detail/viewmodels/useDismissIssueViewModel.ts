/** The issue that awaits confirmation, and its dismissal. */
import { useState } from 'react';

import type { IssueSummary } from '../../../shared/api/types';
import { showSuccessToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { dismissIssue } from '../services/issueService';

function describeConsequence(issue: IssueSummary | null): string {
  switch (issue?.code) {
    case 'toner_low':
    case 'paper_low':
      return t('printerDetail.dismiss.supplyMessage');
    case 'offline':
      return t('printerDetail.dismiss.offlineMessage');
    default:
      return t('printerDetail.dismiss.message');
  }
}

export function useDismissIssueViewModel() {
  const [issue, setIssue] = useState<IssueSummary | null>(null);
  const dismissal = useAsyncAction(async (selectedIssue: IssueSummary) => {
    await dismissIssue(selectedIssue);
    setIssue(null);
    showSuccessToast(t('printerDetail.dismiss.done'), selectedIssue.summary);
  });

  return {
    issue,
    consequence: describeConsequence(issue),
    isPending: dismissal.isPending,
    errorMessage: dismissal.error && getErrorMessage(dismissal.error),
    disabledReason: useIsOffline() ? t('printerDetail.dismiss.offline') : null,
    selectIssue: (selectedIssue: IssueSummary) => {
      dismissal.clearError();
      setIssue(selectedIssue);
    },
    confirmDismissal: () => {
      if (issue) {
        dismissal.run(issue);
      }
    },
    closeSheet: () => setIssue(null),
  };
}
