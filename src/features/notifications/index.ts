/** The Notifications screen, the bell, and the delivery of new notifications. */
export { NotificationBell } from './components/NotificationBell';
export { NotificationsScreen } from './screens/NotificationsScreen';
export { registerDevice, unregisterDevice } from './services/pushService';
export { notificationCache } from './store/notificationStore';
export { receiveNotification } from './viewmodels/notificationHandlers';
export { useNotificationDelivery } from './viewmodels/useNotificationDelivery';
