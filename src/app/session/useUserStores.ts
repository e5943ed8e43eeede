/** Opens a user's stored data, and cleans up when their session ends. */
import { useEffect, useState } from 'react';

import { adminCache } from '../../features/admin';
import { historyCache } from '../../features/history';
import { draftStorage, noteQueueStorage } from '../../features/notes';
import { notificationCache } from '../../features/notifications';
import { resetPhotoStore } from '../../features/photos';
import { abortPendingRequests } from '../../shared/api/pendingRequests';
import { runInBackground } from '../../shared/api/runInBackground';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { printerCache } from '../../shared/store/printerStore';
import { useSessionStore } from '../../shared/store/sessionStore';
import { syncCache } from '../../shared/store/syncStore';
import { taskCache } from '../../shared/store/taskStore';

// printerCache precedes taskCache, since it reads the user's tasks as it closes.
const CACHES = [
  printerCache,
  taskCache,
  syncCache,
  historyCache,
  notificationCache,
  adminCache,
];
const STORAGES = [...CACHES, noteQueueStorage, draftStorage];

async function closeUserStores(userId: string): Promise<void> {
  const hasSessionEnded =
    useSessionStore.getState().profile?.user.id !== userId;
  abortPendingRequests();
  resetPhotoStore();
  try {
    await Promise.all(STORAGES.map(storage => storage.close()));
  } finally {
    // The note queue and drafts stay for the user's next sign-in.
    if (hasSessionEnded) {
      await Promise.all(CACHES.map(cache => cache.erase(userId)));
    }
  }
}

/** Returns true once the stores hold the data of `userId`. */
export function useUserStores(userId: string): boolean {
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const isForeground = useIsForeground();

  useEffect(() => {
    const opening = Promise.all(STORAGES.map(storage => storage.open(userId)));
    runInBackground(opening.then(() => setOpenUserId(userId)));
    return () => runInBackground(closeUserStores(userId));
  }, [userId]);

  // The system can end a background app without further notice.
  useEffect(() => {
    if (!isForeground) {
      runInBackground(Promise.all(STORAGES.map(storage => storage.flush())));
    }
  }, [isForeground]);

  return openUserId === userId;
}
