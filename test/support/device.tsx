/** The current test's phone: a fake for each platform adapter. */
import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import { View } from 'react-native';
import { createStore } from 'zustand';

import {
  readSamplePhoto,
  SAMPLE_PHOTO_PATH,
} from '../../dev/fixtures/samplePhoto';
import { FakePermission } from '../../dev/stand-ins/FakePermission';
import { createFakePushGateway } from '../../dev/stand-ins/fakePushGateway';
import type {
  PhotoPickResult,
  PhotoSource,
} from '../../src/shared/platform/photoPicker';
import type { SecureStorage } from '../../src/shared/platform/secureStorage';

function createSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}

function createNetworkMonitor() {
  const store = createStore(() => true);
  return {
    setHasNetwork: (hasNetwork: boolean) => store.setState(hasNetwork),
    subscribe(listener: (hasNetwork: boolean) => void) {
      listener(store.getState());
      return store.subscribe(hasNetwork => listener(hasNetwork));
    },
  };
}

function createPhotoPicker() {
  const pickPhoto = jest.fn<Promise<PhotoPickResult>, [PhotoSource]>();
  pickPhoto.mockResolvedValue({
    status: 'picked',
    photo: {
      previewUri: pathToFileURL(SAMPLE_PHOTO_PATH).href,
      uploadPart: readSamplePhoto(),
    },
  });
  return { pickPhoto };
}

function FakeDateTimePicker(props: object) {
  return <View testID="date-time-picker" {...props} />;
}

function FakeScannerView(props: object) {
  return <View testID="scanner-view" {...props} />;
}

function createDevice() {
  const pushPermission = new FakePermission();
  const cameraPermission = new FakePermission();
  return {
    pushPermission,
    cameraPermission,
    authBrowser: {
      redirectUri: 'app.platen.mobile://oauth/callback',
      openAuthSession: jest
        .fn<Promise<string | null>, [string]>()
        .mockResolvedValue(null),
      getLaunchUrl: jest
        .fn<Promise<string | null>, []>()
        .mockResolvedValue(null),
    },
    DateTimePicker: FakeDateTimePicker,
    networkMonitor: createNetworkMonitor(),
    openSystemSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
    photoPicker: createPhotoPicker(),
    pushGateway: createFakePushGateway(randomUUID(), pushPermission),
    secureStorage: createSecureStorage(),
    serialScanner: {
      getPermissionStatus: cameraPermission.getStatus,
      requestPermission: cameraPermission.request,
      ScannerView: FakeScannerView,
    },
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
  };
}

export let device: ReturnType<typeof createDevice>;

export function resetDevice(): void {
  device = createDevice();
}
