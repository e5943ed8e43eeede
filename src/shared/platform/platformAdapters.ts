/** The device capabilities that an entry point hands to the app. */
import type { AuthBrowser } from './authBrowser';
import type { DateTimePicker } from './dateTimePicker';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoPicker } from './photoPicker';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { SerialScanner } from './serialScanner';

export type PlatformAdapters = {
  authBrowser: AuthBrowser;
  DateTimePicker: DateTimePicker;
  networkMonitor: NetworkMonitor;
  openSystemSettings: () => Promise<void>;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  serialScanner: SerialScanner;
  shareText: (text: string) => Promise<void>;
};

let currentAdapters: PlatformAdapters | null = null;

export function setPlatformAdapters(adapters: PlatformAdapters): void {
  currentAdapters = adapters;
}

export function getPlatformAdapters(): PlatformAdapters {
  if (currentAdapters === null) {
    throw new Error('getPlatformAdapters called before setPlatformAdapters');
  }
  return currentAdapters;
}
