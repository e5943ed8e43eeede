/** Sign-in, the stored session, and the screens of a session without a profile. */
export { NotAuthorizedScreen } from './screens/NotAuthorizedScreen';
export { ProfileUnavailableScreen } from './screens/ProfileUnavailableScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SplashScreen } from './screens/SplashScreen';
export { restoreSession, signOut } from './services/sessionService';
