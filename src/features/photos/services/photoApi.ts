/** Uploads and downloads photo files. */
import { base64 } from '@scure/base';
import { toFormData } from 'axios';
import { debounce } from 'es-toolkit';

import { apiClient } from '../../../shared/api/apiClient';
import { ApiError } from '../../../shared/api/apiError';
import { getAbortSignal } from '../../../shared/api/pendingRequests';
import type { components } from '../../../shared/api/schema';
import type { PhotoSummary } from '../../../shared/api/types';
import type { VersionedRow } from '../../../shared/store/versionedTable';
import type { PhotoUpload } from '../store/photoStore';

// Progress counts bytes handed to the socket, whose buffer drains slowly on a
// poor signal, so this is longer than the timeout of other requests.
export const UPLOAD_INACTIVITY_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Rejects with `timeout` only when the upload has stopped making progress. */
export async function postPhoto(
  task: VersionedRow,
  { id, uploadPart }: Pick<PhotoUpload, 'id' | 'uploadPart'>,
  onProgress: (percent: number) => void,
): Promise<void> {
  const body = new FormData();
  toFormData({ id, version: task.version, file: uploadPart }, body);

  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  const restartTimeout = debounce(abortUpload, UPLOAD_INACTIVITY_TIMEOUT_MS);
  const sessionSignal = getAbortSignal('post');
  sessionSignal.addEventListener('abort', abortUpload);
  restartTimeout();
  try {
    await apiClient.post(`/tasks/${task.id}/photos`, body, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimeout();
        onProgress(Math.floor(progress * 100));
      },
    });
  } catch (error) {
    if (controller.signal.aborted && !sessionSignal.aborted) {
      throw new ApiError('timeout', `upload made no progress: photo_id=${id}`);
    }
    throw error;
  } finally {
    restartTimeout.cancel();
    sessionSignal.removeEventListener('abort', abortUpload);
  }
}

/**
 * Resolves to a data URI. An `Image` that fetched the URL itself could not
 * refresh an expired access token, which `apiClient` does.
 */
export async function fetchPhotoUri(
  photo: PhotoSummary,
  size: components['schemas']['PhotoSize'],
): Promise<string> {
  const { data } = await apiClient.get<ArrayBuffer>(
    `/tasks/${photo.taskId}/photos/${photo.id}`,
    {
      params: { size },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    },
  );
  return `data:image/jpeg;base64,${base64.encode(new Uint8Array(data))}`;
}
