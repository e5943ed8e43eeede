/** Leaves a form after a save or deletion. */
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { showSuccessToast } from './resultToasts';

/** Returns a function that closes the form and reports the result in a toast. */
export function useCloseForm() {
  const navigation = useStackNavigation();
  return function closeForm(title: string, message: string): void {
    // The user can go back while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showSuccessToast(title, message);
  };
}
