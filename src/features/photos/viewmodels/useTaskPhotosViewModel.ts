/** State and handlers of a task's Photos section. */
import { useState } from 'react';

import { isSessionEndError, toApiError } from '../../../shared/api/apiError';
import { runInBackground } from '../../../shared/api/runInBackground';
import type { TaskSummary } from '../../../shared/api/types';
import {
  showFailureToast,
  showToast,
  useSheet,
} from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { t } from '../../../shared/i18n';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import type { PhotoSource } from '../../../shared/platform/photoPicker';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useTaskStore } from '../../../shared/store/taskStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import {
  createUpload,
  MAX_PHOTOS_PER_TASK,
  sendUpload,
} from '../services/photoUploadService';
import {
  type PhotoUpload,
  removeUpload,
  usePhotoUploads,
} from '../store/photoStore';

export function useTaskPhotosViewModel(task: TaskSummary, photoCount: number) {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const uploads = usePhotoUploads(task.id);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function reportUploadFailure(error: unknown): void {
    // On this screen, the upload's row shows the failure.
    if (!navigation.isFocused() && !isSessionEndError(toApiError(error))) {
      showToast({
        title: t('photos.upload.failed'),
        message: formatTaskReference(task),
        tone: 'danger',
        onPress: () =>
          navigationRef.navigate('TaskDetail', { taskId: task.id }),
      });
    }
  }

  function startUpload(upload: PhotoUpload): void {
    // The task's version may have advanced while the camera was open.
    const currentTask = useTaskStore.getState().rowsById[task.id] ?? task;
    sendUpload(currentTask, upload).catch(reportUploadFailure);
  }

  const { run: pickPhoto } = useAsyncAction(
    async (source: PhotoSource) => {
      const result = await getPlatformAdapters().photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        startUpload(createUpload(task.id, result.photo));
      } else if (result.status === 'permission_denied') {
        setDeniedSource(source);
      } else if (result.status === 'unavailable') {
        showToast({
          title: t('photos.cameraUnavailable'),
          message: t('photos.cameraUnavailableHint'),
          tone: 'warning',
          icon: 'camera-off-outline',
        });
      }
    },
    error => showFailureToast(t('photos.pickFailed'), error),
  );

  function getDisabledReason(): string | null {
    if (photoCount + uploads.length >= MAX_PHOTOS_PER_TASK) {
      return t('photos.limit', { max: MAX_PHOTOS_PER_TASK });
    }
    return isOffline ? t('photos.offline') : null;
  }

  const canAddPhoto = task.allowedActions.includes('photo');
  return {
    uploads,
    canAddPhoto,
    canRetry: canAddPhoto && !isOffline,
    disabledReason: getDisabledReason(),
    sourceSheet: useSheet(),
    pickPhoto,
    retryUpload: startUpload,
    discardUpload: removeUpload,
    deniedSource,
    closeDeniedSheet: () => setDeniedSource(null),
    openSystemSettings: () => {
      setDeniedSource(null);
      runInBackground(getPlatformAdapters().openSystemSettings());
    },
    viewerIndex,
    openViewer: (index: number) => setViewerIndex(index),
    closeViewer: () => setViewerIndex(null),
  };
}
