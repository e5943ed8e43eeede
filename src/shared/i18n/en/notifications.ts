/** English text of the Notifications screen and the bell. */
export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  markAllReadFailed: 'Could not mark them read',
  loadFailed: 'Could not load notifications',
  loadOlderFailed: 'Could not load older notifications',
  offline: 'Connect to mark notifications read',
  emptyTitle: 'No notifications yet',
  emptyMessage:
    'New assignments, urgent tasks and reported issues appear here.',
  emptyAction: 'Notification settings',
} as const;
