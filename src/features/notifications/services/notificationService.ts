/** Loads notifications and marks them read. */
import { differenceBy, unionBy } from 'es-toolkit';

import { apiClient } from '../../../shared/api/apiClient';
import type {
  NotificationPage,
  NotificationSummary,
} from '../../../shared/api/types';
import { useNotificationStore } from '../store/notificationStore';

/** Replaces the stored pages with the first one. */
export async function fetchNotifications(): Promise<NotificationPage> {
  const previousItems = useNotificationStore.getState().items;
  const { data: page } =
    await apiClient.get<NotificationPage>('/notifications');
  useNotificationStore.setState(({ items }) => {
    // Keep the events that arrived during the request and are not in the page.
    const newerItems = differenceBy(
      items,
      [...previousItems, ...page.items],
      item => item.id,
    );
    return {
      items: [...newerItems, ...page.items],
      nextCursor: page.nextCursor,
      unreadCount: page.unreadCount + newerItems.length,
    };
  });
  return page;
}

export async function fetchOlderNotifications(cursor: string): Promise<void> {
  const { data: page } = await apiClient.get<NotificationPage>(
    '/notifications',
    {
      params: { cursor },
    },
  );
  const { items, nextCursor } = useNotificationStore.getState();
  // A reload of the first page makes this cursor obsolete.
  if (nextCursor === cursor) {
    useNotificationStore.setState({
      items: unionBy(items, page.items, item => item.id),
      nextCursor: page.nextCursor,
    });
  }
}

/** Returns false if the notification is already stored. */
export function addNotification(notification: NotificationSummary): boolean {
  const { items, unreadCount } = useNotificationStore.getState();
  if (items.some(item => item.id === notification.id)) {
    return false;
  }
  useNotificationStore.setState({
    items: [notification, ...items],
    unreadCount: unreadCount + 1,
  });
  return true;
}

export async function markNotificationRead(id: string): Promise<void> {
  await apiClient.patch(`/notifications/${id}`, { read: true });
  const { items, unreadCount } = useNotificationStore.getState();
  if (items.some(item => item.id === id && !item.read)) {
    useNotificationStore.setState({
      items: items.map(item =>
        item.id === id ? { ...item, read: true } : item,
      ),
      unreadCount: unreadCount - 1,
    });
  }
}

export async function markAllNotificationsRead(): Promise<void> {
  await apiClient.post('/notifications/read-all');
  useNotificationStore.setState(({ items }) => ({
    items: items.map(item => ({ ...item, read: true })),
    unreadCount: 0,
  }));
}
