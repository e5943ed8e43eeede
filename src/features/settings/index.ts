/** The Settings screen: profile, notification preferences and sign-out. */
export { SettingsScreen } from './screens/SettingsScreen';
