/** Handlers for a session whose profile was refused or could not be loaded. */
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { loadInitialProfile, signOut } from '../services/sessionService';

export function useAccountErrorViewModel() {
  const retryAction = useAsyncAction(loadInitialProfile);
  const signOutAction = useAsyncAction(signOut);
  return {
    retry: retryAction.run,
    isRetrying: retryAction.isPending,
    signOut: signOutAction.run,
  };
}
