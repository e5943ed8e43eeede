/** State and handlers of the Cancel sheet. */
import { executeTaskCommand } from '../../../shared/services/taskService';
import { describeClosure } from '../utils/taskConflict';
import { cancelReasonSchema } from '../utils/textSchemas';
import { useOfflineReason } from './useOfflineReason';
import { type TextSheetProps, useTaskTextForm } from './useTaskTextForm';

export function useCancelViewModel(sheet: TextSheetProps) {
  const form = useTaskTextForm(sheet, {
    schema: cancelReasonSchema,
    conflict: describeClosure(sheet.task, sheet.isNotFound),
    acceptedText: sheet.task?.cancelReason,
    submitText: text =>
      executeTaskCommand(sheet.lastKnownTask, {
        action: 'cancel',
        reason: text === '' ? null : text,
      }),
  });
  return { form, disabledReason: useOfflineReason() };
}
