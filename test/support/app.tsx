/** Starts and stops the real app on the current test's phone. */
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { FixtureAccount } from '../../dev/fixtures/fixtureUser';
import { waitUntil } from '../../dev/processes/waitUntil';
import { App } from '../../src/app/App';
import { TOKENS_STORAGE_KEY } from '../../src/shared/api/tokenStorage';
import { useSyncStore } from '../../src/shared/store/syncStore';
import { device } from './device';
import { proxy } from './server';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Mounts the app, signed in as `account` if given, and does not wait for data. */
export async function launchApp(account?: FixtureAccount): Promise<void> {
  if (account) {
    const tokens = JSON.stringify(await account.createTokens());
    await device.secureStorage.setItem(TOKENS_STORAGE_KEY, tokens);
  }
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App adapters={device} apiUrl={proxy.url} />
    </SafeAreaProvider>,
  );
}

/** Waits until the socket is live, the lists are loaded and no request is pending. */
export function waitForSynchronization(): Promise<void> {
  return waitUntil(
    'a ready socket and synchronized lists',
    () =>
      proxy.socket.isReady &&
      proxy.isIdle &&
      useSyncStore.getState().syncCount > 0,
  );
}

/** Opens the app on My Tasks, signed in as `user` and synchronized. */
export async function renderApp(user: FixtureAccount): Promise<void> {
  await launchApp(user);
  await waitForSynchronization();
}

/** Ends the app's process. Its storage and the phone's settings remain. */
export function stopApp(): Promise<void> {
  return cleanupAsync();
}

export async function restartApp(): Promise<void> {
  await stopApp();
  await launchApp();
}
