import { IconButton } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useNotificationStore } from '../store/notificationStore';

/** The header button that opens Notifications, with the unread count. */
export function NotificationBell() {
  const navigation = useStackNavigation();
  const count = useNotificationStore(state => state.unreadCount);
  return (
    <IconButton
      icon="bell-outline"
      label={
        count > 0
          ? t('notifications.bellWithUnread', { count })
          : t('notifications.title')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
