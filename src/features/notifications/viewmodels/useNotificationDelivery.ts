import { useEffect } from 'react';

import { runInBackground } from '../../../shared/api/runInBackground';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { useSyncStore } from '../../../shared/store/syncStore';
import { fetchNotifications } from '../services/notificationService';
import { registerDevice } from '../services/pushService';
import {
  markCurrentScreenNotificationsRead,
  receiveNotification,
} from './notificationHandlers';

/** Follows push messages and navigation, and catches up after each synchronization. */
export function useNotificationDelivery(): void {
  const syncCount = useSyncStore(state => state.syncCount);

  useEffect(
    () => getPlatformAdapters().pushGateway.onMessage(receiveNotification),
    [],
  );

  useEffect(
    () =>
      navigationRef.addListener('state', markCurrentScreenNotificationsRead),
    [],
  );

  useEffect(() => {
    if (syncCount > 0) {
      runInBackground(fetchNotifications());
      runInBackground(registerDevice());
    }
  }, [syncCount]);
}
