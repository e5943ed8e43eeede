import { openSocket } from '../../../src/shared/api/socketClient';

function openFakeSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
  };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const handlers = {
    onReady: jest.fn(),
    onPong: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  };
  openSocket('token-1', handlers);
  function receiveMessage(type: string) {
    socket.onmessage({ data: JSON.stringify({ type }) });
  }
  return { socket, receiveMessage, ...handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the access token in the first frame', () => {
  const { socket } = openFakeSocket();

  socket.onopen();

  expect(socket.send.mock.calls).toEqual([
    ['{"type":"authenticate","accessToken":"token-1"}'],
  ]);
});

it('disconnects when ready does not arrive within 15 seconds', () => {
  const { onDisconnect } = openFakeSocket();

  jest.advanceTimersByTime(15_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('sends a ping every 25 seconds while pongs arrive', () => {
  const { socket, receiveMessage } = openFakeSocket();
  receiveMessage('ready');

  jest.advanceTimersByTime(25_000);
  receiveMessage('pong');
  jest.advanceTimersByTime(25_000);

  expect(socket.send.mock.calls).toEqual([
    ['{"type":"ping"}'],
    ['{"type":"ping"}'],
  ]);
});

it('disconnects after a missed pong', () => {
  const { receiveMessage, onDisconnect } = openFakeSocket();
  receiveMessage('ready');

  jest.advanceTimersByTime(40_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
