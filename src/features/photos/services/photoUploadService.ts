/** Runs photo uploads, and records their progress and failures in the store. */
import { v4 as generateUuid } from 'uuid';

import { toApiError } from '../../../shared/api/apiError';
import { runInBackground } from '../../../shared/api/runInBackground';
import type { PickedPhoto } from '../../../shared/platform/photoPicker';
import { fetchTask } from '../../../shared/services/taskService';
import type { VersionedRow } from '../../../shared/store/versionedTable';
import {
  appendUpload,
  cacheThumbnail,
  type PhotoUpload,
  removeUpload,
  updateUpload,
} from '../store/photoStore';
import { postPhoto } from './photoApi';

export const MAX_PHOTOS_PER_TASK = 20;

export function createUpload(taskId: string, photo: PickedPhoto): PhotoUpload {
  const upload = {
    ...photo,
    id: generateUuid(),
    taskId,
    percent: 0,
    error: null,
  };
  appendUpload(upload);
  cacheThumbnail(upload.id, photo.previewUri);
  return upload;
}

/** Makes one attempt. After a failure it rejects, and the upload stays for Retry. */
export async function sendUpload(
  task: VersionedRow,
  upload: PhotoUpload,
): Promise<void> {
  updateUpload(upload.id, { percent: 0, error: null });
  try {
    await postPhoto(task, upload, percent =>
      updateUpload(upload.id, { percent }),
    );
    await fetchTask(task.id);
    removeUpload(upload.id);
  } catch (cause) {
    const error = toApiError(cause);
    updateUpload(upload.id, { error });
    if (error.status === 409) {
      runInBackground(fetchTask(task.id));
    }
    throw error;
  }
}
