/** Claims a task, and reports a failure in a toast. */
import type { ApiError } from '../../../shared/api/apiError';
import type { TaskSummary } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
import { executeTaskCommand } from '../../../shared/services/taskService';
import { formatTaskReference } from '../../../shared/utils/tasks';

function showClaimError(task: TaskSummary, error: ApiError): void {
  const title = getErrorMessage(error);
  const message = formatTaskReference(task);
  if (error.code === 'task_already_claimed') {
    showToast({
      title,
      message,
      tone: 'warning',
      icon: 'account-check-outline',
    });
  } else if (error.code === 'task_limit_reached') {
    showToast({
      title,
      message: t('tasks.available.limitAdvice'),
      tone: 'warning',
    });
  } else {
    showToast({ title, message, tone: 'danger' });
  }
}

export function useClaimTask(
  task: TaskSummary,
  { onClaimed }: { onClaimed?: () => void } = {},
) {
  const { run, isPending } = useAsyncAction(
    async () => {
      await executeTaskCommand(task, { action: 'claim' });
      onClaimed?.();
    },
    error => showClaimError(task, error),
  );
  return { claim: run, isClaiming: isPending };
}
