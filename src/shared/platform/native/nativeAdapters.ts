/** Assembles the Android and iOS implementations of the platform interfaces. */
import { Linking, Platform, Share } from 'react-native';

import type { PlatformAdapters } from '../platformAdapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { CameraScannerView } from './CameraScannerView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createKeychainStorage } from './keychainStorage';
import { nativeAuthBrowser } from './nativeAuthBrowser';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePushGateway } from './nativePushGateway';
import { createNetInfoMonitor } from './netInfoMonitor';
import { cameraPermission } from './systemPermissions';

export function createNativeAdapters(apiUrl: string): PlatformAdapters {
  return {
    authBrowser: nativeAuthBrowser,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    networkMonitor: createNetInfoMonitor(apiUrl),
    openSystemSettings: () => Linking.openSettings(),
    photoPicker: nativePhotoPicker,
    pushGateway: nativePushGateway,
    secureStorage: createKeychainStorage(),
    serialScanner: {
      getPermissionStatus: cameraPermission.getStatus,
      requestPermission: cameraPermission.requestAccess,
      ScannerView: CameraScannerView,
    },
    shareText: async text => {
      await Share.share({ message: text });
    },
  };
}
