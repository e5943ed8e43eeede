export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = {
  previewUri: string;
  /** The JPEG file as a value for `FormData.append`. */
  uploadPart: Blob | { uri: string; name: string; type: string };
};

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

/** Takes or chooses a photo, downscaled to JPEG on the device. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
