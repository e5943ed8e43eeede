/** A stand-in for each device capability that the app needs. */
import type { PlatformAdapters } from '../../src/shared/platform/platformAdapters';
import { browserNetworkMonitor } from '../stand-ins/browserNetworkMonitor';
import { browserStorage } from '../stand-ins/browserStorage';
import { FailingScannerView } from '../stand-ins/FailingScannerView';
import { FakePermission } from '../stand-ins/FakePermission';
import { createFakePushGateway } from '../stand-ins/fakePushGateway';
import { createSheetPhotoPicker } from '../stand-ins/PhotoPickerSheet';
import { popupAuthBrowser } from '../stand-ins/popupAuthBrowser';
import { SheetDateTimePicker } from '../stand-ins/SheetDateTimePicker';
import { TypedScannerView } from '../stand-ins/TypedScannerView';
import type { PreviewSettings } from './previewSettings';

export function createPreviewAdapters(
  settings: PreviewSettings,
): PlatformAdapters {
  const cameraPermission = new FakePermission(settings.cameraPermission);
  cameraPermission.requestResult = settings.cameraRequestResult;
  const pushPermission = new FakePermission(settings.pushPermission);
  return {
    authBrowser: popupAuthBrowser,
    DateTimePicker: SheetDateTimePicker,
    networkMonitor: browserNetworkMonitor,
    /** Acts as a user who grants both permissions and returns to the app. */
    openSystemSettings() {
      cameraPermission.status = 'granted';
      pushPermission.status = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
    photoPicker: createSheetPhotoPicker(settings.photoResult),
    pushGateway: createFakePushGateway('preview-device', pushPermission),
    secureStorage: browserStorage,
    serialScanner: {
      getPermissionStatus: cameraPermission.getStatus,
      requestPermission: cameraPermission.request,
      ScannerView:
        settings.cameraState === 'working'
          ? TypedScannerView
          : FailingScannerView,
    },
    shareText: text => navigator.clipboard.writeText(text),
  };
}
