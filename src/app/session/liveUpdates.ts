/** Keeps a socket open, and refetches whatever it missed while closed. */
import { type ApiError, toApiError } from '../../shared/api/apiError';
import { getBackoffDelay } from '../../shared/api/backoff';
import { runInBackground } from '../../shared/api/runInBackground';
import { openSocket } from '../../shared/api/socketClient';
import { getTokens, type Tokens } from '../../shared/api/tokenStorage';
import { fetchProfile } from '../../shared/services/profileService';
import { synchronize } from '../../shared/services/syncService';
import {
  setServerReachable,
  useConnectionStore,
} from '../../shared/store/connectionStore';
import { recordHeartbeat, useSyncStore } from '../../shared/store/syncStore';
import { handleServerEvent } from './serverEvents';

function isServerUnresponsive(error: ApiError | null): boolean {
  return error?.code === 'timeout' || error?.code === 'service_unavailable';
}

/**
 * Finds out over HTTP why the socket closed. The request refreshes an expired
 * token, and detects a disabled user or an unreachable server.
 */
async function probeServer(): Promise<boolean> {
  try {
    await fetchProfile();
    return true;
  } catch (error) {
    if (isServerUnresponsive(toApiError(error))) {
      setServerReachable(false);
    }
    return false;
  }
}

/** Connects, and reconnects with backoff until the returned function is called. */
export function startLiveUpdates(): () => void {
  let closeSocket: (() => void) | null = null;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let socketTokens: Tokens | null = null;
  let retryCount = 0;
  let isReady = false;
  let isStopped = false;

  function connectSocket(): void {
    socketTokens = getTokens();
    isReady = false;
    closeSocket =
      socketTokens &&
      openSocket(socketTokens.accessToken, {
        onReady: () => runInBackground(handleReady()),
        onPong: handlePong,
        onEvent: handleServerEvent,
        onDisconnect: () => runInBackground(reconnectSocket()),
      });
  }

  async function handleReady(): Promise<void> {
    isReady = true;
    setServerReachable(true);
    await synchronize();
    if (isServerUnresponsive(useSyncStore.getState().error)) {
      await reconnectSocket();
    }
  }

  // Only a connection that lasted until a pong resets the backoff.
  function handlePong(): void {
    retryCount = 0;
    recordHeartbeat();
  }

  async function reconnectSocket(): Promise<void> {
    if (closeSocket === null || isStopped) {
      return;
    }
    closeSocket();
    closeSocket = null;
    const hasServerAnswered = await probeServer();
    // Where HTTP works and sockets do not, each failed attempt polls instead.
    // An attempt with an expired token says nothing about sockets.
    const isSocketBlocked = !isReady && getTokens() === socketTokens;
    if (hasServerAnswered && isSocketBlocked && !isStopped) {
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
    if (previousState.isServerReachable && !state.isServerReachable) {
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
