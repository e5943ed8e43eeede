/** Keeps a socket open, and refetches whatever it missed while closed. */
import { toApiError } from '../../shared/api/apiError';
import { getBackoffDelay } from '../../shared/api/backoff';
import { runInBackground } from '../../shared/api/runInBackground';
import { openSocket } from '../../shared/api/socketClient';
import { getTokens } from '../../shared/api/tokenStorage';
import { fetchProfile } from '../../shared/services/profileService';
import { synchronize } from '../../shared/services/syncService';
import {
  setServerReachable,
  useConnectionStore,
} from '../../shared/store/connectionStore';
import { recordHeartbeat, useSyncStore } from '../../shared/store/syncStore';
import { handleServerEvent } from './serverEvents';

/**
 * Finds out over HTTP why the socket closed. The request refreshes an expired
 * token, and detects a disabled user or an unreachable server.
 */
async function probeServer(): Promise<boolean> {
  try {
    await fetchProfile();
    return true;
  } catch (error) {
    if (toApiError(error).code === 'timeout') {
      setServerReachable(false);
    }
    return false;
  }
}

/** Connects, and reconnects with backoff until the returned function is called. */
export function startLiveUpdates(): () => void {
  let closeSocket: (() => void) | null = null;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isReady = false;
  let isStopped = false;

  function connectSocket(): void {
    const tokens = getTokens();
    isReady = false;
    closeSocket =
      tokens &&
      openSocket(tokens.accessToken, {
        onReady: () => runInBackground(handleReady()),
        onPong: recordHeartbeat,
        onEvent: handleServerEvent,
        onDisconnect: () => runInBackground(reconnectSocket()),
      });
  }

  async function handleReady(): Promise<void> {
    isReady = true;
    setServerReachable(true);
    await synchronize();
    if (useSyncStore.getState().error === null) {
      retryCount = 0;
    }
  }

  async function reconnectSocket(): Promise<void> {
    closeSocket?.();
    closeSocket = null;
    // Where HTTP works and sockets do not, each failed attempt polls instead.
    if ((await probeServer()) && !isReady) {
      await synchronize();
    }
    if (!isStopped) {
      reconnectTimeout = setTimeout(
        connectSocket,
        getBackoffDelay(retryCount++),
      );
    }
  }

  // A failed request shows a dead connection sooner than the heartbeat does.
  const unsubscribe = useConnectionStore.subscribe((state, previousState) => {
    if (
      closeSocket &&
      previousState.isServerReachable &&
      !state.isServerReachable
    ) {
      runInBackground(reconnectSocket());
    }
  });

  connectSocket();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(reconnectTimeout);
    closeSocket?.();
  };
}
