/** Converts a react-native-image-picker response to a PhotoPickResult. */
import type { ImagePickerResponse } from 'react-native-image-picker';

import type { PhotoPickResult } from '../photoPicker';

export function parsePickerResponse(
  response: ImagePickerResponse,
): PhotoPickResult {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'permission_denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }

  const { uri, type } = assets?.[0] ?? {};
  if (uri === undefined) {
    throw new Error(
      `image picker returned no file: errorCode=${errorCode} errorMessage=${errorMessage}`,
    );
  }
  // The library keeps PNG files as PNG. For its JPEG output, `type` can be the
  // source's (image/heic) or the unregistered image/jpg.
  const uploadPart =
    type === 'image/png'
      ? { uri, name: 'photo.png', type }
      : { uri, name: 'photo.jpg', type: 'image/jpeg' };
  return { status: 'picked', photo: { previewUri: uri, uploadPart } };
}
