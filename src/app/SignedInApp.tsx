import { SplashScreen } from '../features/auth';
import { ToastRoot } from '../shared/components';
import { useProfile } from '../shared/store/sessionStore';
import { StackNavigator } from './navigation/StackNavigator';
import { NavigationProvider } from './providers/NavigationProvider';
import { useSessionServices } from './session/useSessionServices';
import { useUserStores } from './session/useUserStores';

/** The app of one signed-in user. It starts once their stored data is loaded. */
export function SignedInApp() {
  const areStoresOpen = useUserStores(useProfile().user.id);
  return areStoresOpen ? <UserSession /> : <SplashScreen />;
}

function UserSession() {
  useSessionServices();
  return (
    <NavigationProvider>
      <StackNavigator />
      <ToastRoot />
    </NavigationProvider>
  );
}
