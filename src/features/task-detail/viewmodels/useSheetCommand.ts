/** Runs a task command from a sheet that holds no typed text. */
import type { TaskSummary } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage } from '../../../shared/i18n';
import {
  executeTaskCommand,
  type TaskCommand,
} from '../../../shared/services/taskService';
import { useOfflineReason } from './useOfflineReason';

export function useSheetCommand(
  task: TaskSummary,
  onClose: () => void,
  onSuccess?: () => void,
) {
  const { run, isPending, error, clearError } = useAsyncAction(
    async (command: TaskCommand) => {
      await executeTaskCommand(task, command);
      onClose();
      onSuccess?.();
    },
    failure => {
      // The sheet would cover the changed task that the user has to review.
      if (failure.status === 409) {
        onClose();
        showToast({ title: getErrorMessage(failure), tone: 'warning' });
      }
    },
  );

  return {
    runCommand: run,
    isPending,
    errorMessage: error && error.status !== 409 ? getErrorMessage(error) : null,
    disabledReason: useOfflineReason(),
    close: () => {
      clearError();
      onClose();
    },
  };
}
