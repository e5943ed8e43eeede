/** The loaded pages of the user's notifications, newest first. */
import type { NotificationPage } from '../../../shared/api/types';
import {
  CACHE_WRITE_INTERVAL_MS,
  createUserStore,
} from '../../../shared/store/userStore';

const MAX_CACHED_NOTIFICATIONS = 100;

export const [useNotificationStore, notificationCache] =
  createUserStore<NotificationPage>({
    name: 'notifications',
    version: 1,
    initialState: { items: [], nextCursor: null, unreadCount: 0 },
    writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
    limitState: ({ items, unreadCount }) => ({
      items: items.slice(0, MAX_CACHED_NOTIFICATIONS),
      unreadCount,
    }),
  });
