/** The administrator's tools: settings, printers, kiosks, users and intake keys. */
export { AdminIntakeKeyFormScreen } from './screens/AdminIntakeKeyFormScreen';
export { AdminIntakeKeysScreen } from './screens/AdminIntakeKeysScreen';
export { AdminKioskFormScreen } from './screens/AdminKioskFormScreen';
export { AdminKiosksScreen } from './screens/AdminKiosksScreen';
export { AdminPrinterFormScreen } from './screens/AdminPrinterFormScreen';
export { AdminPrintersScreen } from './screens/AdminPrintersScreen';
export { AdminScreen } from './screens/AdminScreen';
export { AdminUserFormScreen } from './screens/AdminUserFormScreen';
export { AdminUsersScreen } from './screens/AdminUsersScreen';
export { adminCache } from './store/adminStore';
