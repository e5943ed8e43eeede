/** Uploads and downloaded thumbnails. They outlive a screen, but not the session. */
import { takeRight } from 'es-toolkit';
import { create } from 'zustand';

import type { ApiError } from '../../../shared/api/apiError';
import type { PickedPhoto } from '../../../shared/platform/photoPicker';
import { useTaskStore } from '../../../shared/store/taskStore';

const MAX_CACHED_THUMBNAILS = 200;

export type PhotoUpload = PickedPhoto & {
  /** The photo's id. Every attempt sends it, so the server stores one photo. */
  id: string;
  taskId: string;
  percent: number;
  /** Why the last attempt failed; null while an attempt is running. */
  error: ApiError | null;
};

type PhotoState = {
  uploads: PhotoUpload[];
  thumbnails: { photoId: string; uri: string }[];
};

const usePhotoStore = create<PhotoState>(() => ({
  uploads: [],
  thumbnails: [],
}));

export function resetPhotoStore(): void {
  usePhotoStore.setState(usePhotoStore.getInitialState());
}

/** Leaves out an upload that the server has stored although it did not answer. */
export function usePhotoUploads(taskId: string): PhotoUpload[] {
  const photos = useTaskStore(table => table.detailsById[taskId]?.photos);
  return usePhotoStore(state => state.uploads).filter(
    upload =>
      upload.taskId === taskId && !photos?.some(({ id }) => id === upload.id),
  );
}

export function appendUpload(upload: PhotoUpload): void {
  usePhotoStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(
  uploadId: string,
  changes: Partial<Pick<PhotoUpload, 'percent' | 'error'>>,
): void {
  usePhotoStore.setState(({ uploads }) => ({
    uploads: uploads.map(upload =>
      upload.id === uploadId ? { ...upload, ...changes } : upload,
    ),
  }));
}

export function removeUpload(uploadId: string): void {
  usePhotoStore.setState(({ uploads }) => ({
    uploads: uploads.filter(upload => upload.id !== uploadId),
  }));
}

export function useThumbnailUri(photoId: string): string | undefined {
  return usePhotoStore(
    state => state.thumbnails.find(entry => entry.photoId === photoId)?.uri,
  );
}

export function cacheThumbnail(photoId: string, uri: string): void {
  usePhotoStore.setState(({ thumbnails }) => ({
    thumbnails: takeRight(
      [...thumbnails, { photoId, uri }],
      MAX_CACHED_THUMBNAILS,
    ),
  }));
}
