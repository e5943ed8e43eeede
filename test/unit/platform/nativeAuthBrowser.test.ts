/** The sign-in browser adapter, with the library's calls stubbed. */
import { Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { nativeAuthBrowser } from '../../../src/shared/platform/native/nativeAuthBrowser';
import { resetAppState, setAppState } from '../../support/appState';

const REDIRECT_URL = `${nativeAuthBrowser.redirectUri}?code=code&state=state`;

function startAuthSession(platform: 'android' | 'ios') {
  let emitRedirect = () => {};
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(InAppBrowser, 'closeAuth').mockImplementation();
  jest.spyOn(InAppBrowser, 'openAuth').mockReturnValue(
    new Promise(resolve => {
      emitRedirect = () => resolve({ type: 'success', url: REDIRECT_URL });
    }),
  );
  const result = nativeAuthBrowser.openAuthSession('https://platen.example');
  setAppState('background');
  return { result, emitRedirect };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('resolves to null when the Android app resumes without a redirect', async () => {
  const { result } = startAuthSession('android');

  setAppState('active');
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});

it('resolves to the redirect that resumes the Android app', async () => {
  const { result, emitRedirect } = startAuthSession('android');

  emitRedirect();
  setAppState('active');
  await jest.runAllTimersAsync();

  expect(await result).toBe(REDIRECT_URL);
});

it('keeps the iOS session open across a switch to another app', async () => {
  const { result, emitRedirect } = startAuthSession('ios');
  setAppState('active');
  await jest.runAllTimersAsync();

  emitRedirect();

  expect(await result).toBe(REDIRECT_URL);
});
