/** AuthBrowser on ASWebAuthenticationSession (iOS) and Custom Tabs (Android). */
import { AppState, Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { AuthBrowser } from '../authBrowser';

/** Also registered in AndroidManifest.xml and Info.plist. */
const REDIRECT_URI = 'app.platen.mobile://oauth/callback';

async function openHostedPage(
  authorizationUrl: string,
): Promise<string | null> {
  const result = await InAppBrowser.openAuth(authorizationUrl, REDIRECT_URI, {
    // iOS: share no cookies with Safari, which also skips its consent alert.
    ephemeralWebSession: true,
    // Android: keep the page open while the user reads the mailed code.
    forceCloseOnRedirection: false,
    showInRecents: true,
  });
  return result.type === 'success' ? result.url : null;
}

/**
 * The launcher icon of a singleTask activity destroys the Custom Tab, and
 * `openAuth` then stays pending. A redirect arrives before the activity resumes,
 * so an app that becomes active without one was dismissed.
 */
function openCustomTab(authorizationUrl: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        InAppBrowser.closeAuth();
        // The timer lets a redirect from the same batch of events settle first.
        setTimeout(() => resolve(null), 0);
      }
    });
    openHostedPage(authorizationUrl)
      .finally(() => subscription.remove())
      .then(resolve, reject);
  });
}

export const nativeAuthBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,

  openAuthSession: authorizationUrl =>
    Platform.OS === 'android'
      ? openCustomTab(authorizationUrl)
      : openHostedPage(authorizationUrl),

  async getLaunchUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
};
