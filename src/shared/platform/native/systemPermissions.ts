/** The camera and notification permissions, on react-native-permissions. */
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionStatus } from '../permissionStatus';

type SystemPermission = {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
};

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function createSystemPermission(
  checkStatus: () => Promise<SystemStatus>,
  showPrompt: () => Promise<SystemStatus>,
): SystemPermission {
  // Android reports `blocked` only from a request; a check then says `denied`.
  let wasRequestBlocked = false;

  return {
    getStatus: async () => {
      const status = STATUS_BY_SYSTEM_STATUS[await checkStatus()];
      return status === 'denied' && wasRequestBlocked ? 'blocked' : status;
    },
    requestAccess: async () => {
      const status = STATUS_BY_SYSTEM_STATUS[await showPrompt()];
      wasRequestBlocked = status === 'blocked';
      return status;
    },
  };
}

export const cameraPermission = createSystemPermission(
  () => check(CAMERA),
  () => request(CAMERA),
);

export const notificationPermission = createSystemPermission(
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
);
