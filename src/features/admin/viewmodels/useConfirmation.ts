/** The state of a confirmation sheet, and of the request that it confirms. */
import { Keyboard } from 'react-native';

import type { ApiErrorCode } from '../../../shared/api/apiError';
import { useSheet, waitForSheetDismissal } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';

/** `errorMessages` replaces the general text of the given error codes. */
export function useConfirmation(
  errorMessages: Partial<Record<ApiErrorCode, string>> = {},
) {
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const { run, isPending, error, clearError } = useAsyncAction(
    (action: () => Promise<void>) => action(),
  );
  return {
    isPending,
    open: () => {
      Keyboard.dismiss();
      clearError();
      sheet.open();
    },
    close: sheet.close,
    /** Closes the sheet, and resolves once the screen below it can be closed. */
    dismiss: () => {
      sheet.close();
      return waitForSheetDismissal();
    },
    getSheetProps: (confirmedAction: () => Promise<void>) => ({
      isVisible: sheet.isVisible,
      isPending,
      errorMessage:
        error && (errorMessages[error.code] ?? getErrorMessage(error)),
      disabledReason: isOffline ? t('admin.offline') : null,
      onConfirm: () => run(confirmedAction),
      onClose: sheet.close,
    }),
  };
}
