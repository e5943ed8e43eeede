/** Hooks that download a photo's thumbnail or full-size file while online. */
import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoSummary } from '../../../shared/api/types';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { fetchPhotoUri } from '../services/photoApi';
import { cacheThumbnail, useThumbnailUri } from '../store/photoStore';

function usePhotoFile(uri: string | undefined, download: () => Promise<void>) {
  const isOffline = useIsOffline();
  const { run, error } = useAsyncAction(download);
  const startDownload = useEffectEvent(run);
  const isDownloadNeeded = uri === undefined && !isOffline;

  useEffect(() => {
    if (isDownloadNeeded) {
      startDownload();
    }
  }, [isDownloadNeeded]);

  return {
    uri,
    isLoading: isDownloadNeeded && error === null,
    isUnavailableOffline: uri === undefined && isOffline,
    error: isDownloadNeeded ? error : null,
    retry: run,
  };
}

export function useThumbnailFile(photo: PhotoSummary) {
  return usePhotoFile(useThumbnailUri(photo.id), async () =>
    cacheThumbnail(photo.id, await fetchPhotoUri(photo, 'thumbnail')),
  );
}

export function useFullSizeFile(photo: PhotoSummary) {
  const [uri, setUri] = useState<string>();
  return usePhotoFile(uri, async () =>
    setUri(await fetchPhotoUri(photo, 'full')),
  );
}
