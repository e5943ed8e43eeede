/** The production entry point: starts the app with the native adapters. */
// Hermes has no crypto.getRandomValues, which PKCE and UUID generation call.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeAdapters } from './src/shared/platform/native/nativeAdapters';

// babel.config.js validates and inlines PLATEN_API_URL.
const apiUrl = process.env.PLATEN_API_URL.replace(/\/+$/, '');
const adapters = createNativeAdapters(apiUrl);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} apiUrl={apiUrl} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
