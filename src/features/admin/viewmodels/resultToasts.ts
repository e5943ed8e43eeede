/** The toasts that report the result of an admin's change. */
import { showToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

export function showSuccessToast(title: string, message: string): void {
  showToast({ tone: 'success', title, message });
}

export function showFailureToast(title: string, error: unknown): void {
  showToast({ tone: 'danger', title, message: getErrorMessage(error) });
}
