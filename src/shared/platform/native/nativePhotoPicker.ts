/** PhotoPicker on the system camera and photo picker. */
import {
  type CameraOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { PhotoPicker } from '../photoPicker';
import { parsePickerResponse } from './pickerResponse';
import { cameraPermission } from './systemPermissions';

const MAX_EDGE_PIXELS = 2048;

const PICKER_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // A quality below 1 also makes the library re-encode HEIC and WebP as JPEG.
  quality: 0.8,
};

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system photo picker runs in its own process and needs no permission.
    if (source === 'library') {
      return parsePickerResponse(await launchImageLibrary(PICKER_OPTIONS));
    }
    // launchCamera does not request the permission on either platform.
    if ((await cameraPermission.requestAccess()) !== 'granted') {
      return { status: 'permission_denied' };
    }
    return parsePickerResponse(
      await launchCamera({
        ...PICKER_OPTIONS,
        presentationStyle: 'fullScreen',
      }),
    );
  },
};
