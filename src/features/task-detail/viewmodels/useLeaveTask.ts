/** Returns to the previous screen once a task has left the user's list. */
import {
  showSuccessToast,
  waitForSheetDismissal,
} from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { formatTaskReference } from '../../../shared/utils/tasks';
import type { NoteTask } from '../../notes';

/** Call the returned function as the sheet closes. */
export function useLeaveTask(task: NoteTask, toastTitle: string): () => void {
  const navigation = useStackNavigation();

  async function leaveTask(): Promise<void> {
    await waitForSheetDismissal();
    showSuccessToast(toastTitle, formatTaskReference(task));
    // The user may have navigated away while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return () => void leaveTask();
}
