/**
 * The phone's PushGateway. Platen has no push vendor, so the device has no token
 * and receives no remote message; alerts arrive over the WebSocket.
 */
import { noop } from 'es-toolkit';

import { registerPushToken, unregisterPushToken } from '../../api/pushTokenApi';
import type { PushGateway } from '../pushGateway';
import { notificationPermission } from './systemPermissions';

export const nativePushGateway: PushGateway = {
  getToken: () => Promise.resolve(null),
  register: registerPushToken,
  unregister: unregisterPushToken,
  onMessage: () => noop,
  permissionStatus: notificationPermission.getStatus,
  requestPermission: notificationPermission.requestAccess,
};
