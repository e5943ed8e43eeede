/** The form of the Report issue sheet. Typed text outlives the closed sheet. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  showSuccessToast,
  useFormSubmission,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { createTextSchema } from '../../../shared/utils/textSchema';
import { reportIssue } from '../services/issueService';

const MIN_SUMMARY_LENGTH = 3;
const MAX_SUMMARY_LENGTH = 200;

const reportSchema = z.object({
  summary: createTextSchema(MAX_SUMMARY_LENGTH).min(
    MIN_SUMMARY_LENGTH,
    t('printerDetail.report.tooShort', { count: MIN_SUMMARY_LENGTH }),
  ),
});

export function useReportIssueViewModel(
  printerId: string,
  onClose: () => void,
) {
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { summary: '' },
  });
  const submission = useFormSubmission(form, async ({ summary }) => {
    const issue = await reportIssue({ printerId, summary });
    onClose();
    form.reset();
    showSuccessToast(
      t(`printerDetail.report.${issue.reportCount > 1 ? 'repeated' : 'done'}`),
      issue.summary,
    );
  });
  return {
    ...submission,
    control: form.control,
    isOffline: useIsOffline(),
  };
}
