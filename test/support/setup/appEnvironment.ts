/** Gives each app test a new phone and a new proxy to the API server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { WebSocket } from 'ws';

import { WAIT_TIMEOUT_MS } from '../../../dev/processes/waitUntil';
import { stopApp } from '../app';
import { resetAppState } from '../appState';
import { resetDevice } from '../device';
import { proxy, startProxy } from '../server';

/** Like a phone's WebSocket, it reports a failure through `onclose` alone. */
class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => this.terminate());
  }
}

Object.assign(globalThis, { WebSocket: PhoneWebSocket });
configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
failOnConsole({
  // react-native-notifier mounts its own empty toast, which uses SafeAreaView.
  silenceMessage: message =>
    message.startsWith('SafeAreaView has been deprecated'),
});

beforeEach(async () => {
  // A real server's responses and events arrive at any time, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
  resetAppState();
  resetDevice();
  await startProxy();
});

afterEach(async () => {
  await stopApp();
  await proxy.stop();
});
