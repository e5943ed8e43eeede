/** Handlers for a session whose profile was refused or could not be loaded. */
import { useState } from 'react';

import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { loadInitialProfile, signOut } from '../services/sessionService';

export function useAccountErrorViewModel() {
  const [hasRetried, setHasRetried] = useState(false);
  const retryAction = useAsyncAction(async () => {
    setHasRetried(false);
    await loadInitialProfile();
    setHasRetried(true);
  });
  const signOutAction = useAsyncAction(signOut);
  return {
    retry: retryAction.run,
    isRetrying: retryAction.isPending,
    hasRetried,
    signOut: signOutAction.run,
  };
}
