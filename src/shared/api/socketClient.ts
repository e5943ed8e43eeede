/** One authenticated connection to `/ws`, with its heartbeat. */
import { getApiUrl, REQUEST_TIMEOUT_MS } from './httpClient';
import type { ClientMessage, ServerEvent, ServerMessage } from './types';

const PING_INTERVAL_MS = 25_000;

type SocketHandlers = {
  onReady: () => void;
  onPong: () => void;
  onEvent: (event: ServerEvent) => void;
  /** Called when the connection fails or `ready` or `pong` times out. */
  onDisconnect: () => void;
};

/** Returns a function that closes the socket without calling `onDisconnect`. */
export function openSocket(
  accessToken: string,
  handlers: SocketHandlers,
): () => void {
  const socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/ws`);
  let replyTimeout = setTimeout(handleDisconnect, REQUEST_TIMEOUT_MS);
  let pingInterval: ReturnType<typeof setInterval> | undefined;

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendPing(): void {
    sendMessage({ type: 'ping' });
    replyTimeout = setTimeout(handleDisconnect, REQUEST_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') {
      clearTimeout(replyTimeout);
      pingInterval = setInterval(sendPing, PING_INTERVAL_MS);
      handlers.onReady();
    } else if (message.type === 'pong') {
      clearTimeout(replyTimeout);
      handlers.onPong();
    } else {
      handlers.onEvent(message);
    }
  }

  function closeSocket(): void {
    clearTimeout(replyTimeout);
    clearInterval(pingInterval);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleDisconnect(): void {
    closeSocket();
    handlers.onDisconnect();
  }

  socket.onopen = () => sendMessage({ type: 'authenticate', accessToken });
  // The server validates each frame against the ServerMessage schema.
  socket.onmessage = ({ data }) =>
    handleMessage(JSON.parse(String(data)) as ServerMessage);
  socket.onclose = handleDisconnect;
  return closeSocket;
}
