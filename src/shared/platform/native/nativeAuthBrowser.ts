/** AuthBrowser on ASWebAuthenticationSession (iOS) and Custom Tabs (Android). */
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { AuthBrowser } from '../authBrowser';

/** Also registered in AndroidManifest.xml and Info.plist. */
const REDIRECT_URI = 'app.platen.mobile://oauth/callback';

export const nativeAuthBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,

  async openAuthSession(authorizationUrl) {
    const result = await InAppBrowser.openAuth(authorizationUrl, REDIRECT_URI, {
      // iOS: share no cookies with Safari, which also skips its consent alert.
      ephemeralWebSession: true,
      // Android: keep the page open while the user reads the mailed code.
      forceCloseOnRedirection: false,
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  async getLaunchUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
};
