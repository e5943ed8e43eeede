import { restoreSession } from '../../features/auth';
import { setApiUrl } from '../../shared/api/httpClient';
import { abortPendingRequests } from '../../shared/api/pendingRequests';
import { runInBackground } from '../../shared/api/runInBackground';
import {
  type PlatformAdapters,
  setPlatformAdapters,
} from '../../shared/platform/platformAdapters';
import {
  setHasNetwork,
  setServerReachable,
} from '../../shared/store/connectionStore';
import { useSessionStore } from '../../shared/store/sessionStore';

/**
 * Connects the app to its device and server. Returns the function that stops it:
 * Android can destroy the activity and mount a new one in the same process.
 */
export function startApp(
  adapters: PlatformAdapters,
  apiUrl: string,
): () => void {
  setPlatformAdapters(adapters);
  setApiUrl(apiUrl);
  setServerReachable(true);
  const unsubscribeFromNetwork =
    adapters.networkMonitor.subscribe(setHasNetwork);
  runInBackground(restoreSession());

  return () => {
    unsubscribeFromNetwork();
    abortPendingRequests();
    useSessionStore.setState({ status: 'restoring' });
  };
}
