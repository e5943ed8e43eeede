/** NetworkMonitor on NetInfo. */
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { runInBackground } from '../../api/runInBackground';
import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo polls reachabilityUrl on iOS, and its default is a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  return {
    subscribe(listener) {
      let previousValue: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null while unknown, which must not block requests.
        const hasNetwork = isConnected !== false;
        // NetInfo also emits when only details such as signal strength change.
        if (hasNetwork !== previousValue) {
          previousValue = hasNetwork;
          listener(hasNetwork);
        }
      });
      // iOS delivers no connectivity event to an app in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          if (status === 'active') {
            runInBackground(NetInfo.refresh());
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
