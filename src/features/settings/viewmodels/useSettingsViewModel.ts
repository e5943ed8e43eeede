/** State and handlers of the Settings screen. */
import { useSheet } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { getIsOffline } from '../../../shared/store/connectionStore';
import {
  useHasPermission,
  useProfile,
} from '../../../shared/store/sessionStore';
import { signOut } from '../../auth';
import { flushNoteQueue, getQueuedNotes, useQueuedNotes } from '../../notes';
import { unregisterDevice } from '../../notifications';

async function unregisterAndSignOut(): Promise<void> {
  try {
    if (!getIsOffline()) {
      await unregisterDevice();
    }
  } finally {
    await signOut();
  }
}

export function useSettingsViewModel() {
  const navigation = useStackNavigation();
  const { user, organization } = useProfile();
  const canOpenAdmin = useHasPermission('manage_organization');
  const unsentNotes = useQueuedNotes();
  const warning = useSheet();

  const confirmedSignOut = useAsyncAction(unregisterAndSignOut);
  const signOutRequest = useAsyncAction(async () => {
    if (!getIsOffline()) {
      await flushNoteQueue();
    }
    if (getQueuedNotes().length > 0) {
      warning.open();
    } else {
      await unregisterAndSignOut();
    }
  });

  return {
    user,
    organizationName: organization.name,
    canOpenAdmin,
    openAdmin: () => navigation.navigate('Admin'),
    unsentNotes,
    requestSignOut: signOutRequest.run,
    confirmSignOut: confirmedSignOut.run,
    isSigningOut: signOutRequest.isPending || confirmedSignOut.isPending,
    isWarningVisible: warning.isVisible && unsentNotes.length > 0,
    closeWarning: warning.close,
  };
}
