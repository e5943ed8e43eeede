/** The root component. An entry point hands in the device adapters and server address. */
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  NotAuthorizedScreen,
  ProfileUnavailableScreen,
  SignInScreen,
  SplashScreen,
} from '../features/auth';
import type { PlatformAdapters } from '../shared/platform/platformAdapters';
import { useSessionStore } from '../shared/store/sessionStore';
import { startApp } from './session/startApp';
import { SignedInApp } from './SignedInApp';

type Props = { adapters: PlatformAdapters; apiUrl: string };

const SCREENS_BY_STATUS = {
  restoring: SplashScreen,
  signed_out: SignInScreen,
  sign_in_failed: SignInScreen,
  expired: SignInScreen,
  not_authorized: NotAuthorizedScreen,
  profile_unavailable: ProfileUnavailableScreen,
  signed_in: SignedInApp,
};

export function App({ adapters, apiUrl }: Props) {
  useEffect(() => startApp(adapters, apiUrl), [adapters, apiUrl]);
  const status = useSessionStore(state => state.status);
  const CurrentScreen = SCREENS_BY_STATUS[status];
  return (
    <GestureHandlerRootView>
      <CurrentScreen />
    </GestureHandlerRootView>
  );
}
