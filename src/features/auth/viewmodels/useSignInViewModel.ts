/** State and handlers of the Sign-in screen. */
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useConnectionStore } from '../../../shared/store/connectionStore';
import { useSessionStore } from '../../../shared/store/sessionStore';
import { signIn } from '../services/sessionService';

export function useSignInViewModel() {
  const status = useSessionStore(state => state.status);
  const hasNetwork = useConnectionStore(state => state.hasNetwork);
  const { run, isPending, error } = useAsyncAction(signIn);
  const hasFailed =
    !isPending && (error !== null || status === 'sign_in_failed');
  return {
    signIn: run,
    isSigningIn: isPending,
    hasFailed,
    hasExpired: status === 'expired' && !hasFailed,
    hasNetwork,
  };
}
