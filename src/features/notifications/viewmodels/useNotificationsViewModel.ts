/** State and handlers of the Notifications screen. */
import { groupBy } from 'es-toolkit';

import { showFailureToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { useRemoteData } from '../../../shared/hooks/useRemoteData';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { formatDayHeading } from '../../../shared/utils/time';
import {
  fetchNotifications,
  fetchOlderNotifications,
  markAllNotificationsRead,
} from '../services/notificationService';
import { useNotificationStore } from '../store/notificationStore';
import { openNotification } from './notificationHandlers';

export function useNotificationsViewModel() {
  const navigation = useStackNavigation();
  const now = useCurrentMinute();
  const isOffline = useIsOffline();
  const { items, nextCursor, unreadCount } = useNotificationStore();
  const { hasContent, error, isRefreshing, refresh } = useRemoteData(
    fetchNotifications,
    items.length > 0,
  );
  const olderPage = useAsyncAction(fetchOlderNotifications);
  const markAllRead = useAsyncAction(markAllNotificationsRead, error =>
    showFailureToast(t('notifications.markAllReadFailed'), error),
  );

  const itemsByDay = groupBy(items, item =>
    formatDayHeading(item.createdAt, now),
  );
  return {
    sections: Object.entries(itemsByDay).map(([key, data]) => ({ key, data })),
    now,
    hasContent,
    error,
    isRefreshing,
    refresh,
    isOffline,
    hasUnread: unreadCount > 0,
    markAllRead: markAllRead.run,
    isMarkingAllRead: markAllRead.isPending,
    loadOlder: () => {
      if (nextCursor !== null && !isOffline) {
        olderPage.run(nextCursor);
      }
    },
    isLoadingOlder: olderPage.isPending,
    olderPageError: olderPage.error,
    openNotification,
    openSettings: () => navigation.navigate('Settings'),
  };
}
