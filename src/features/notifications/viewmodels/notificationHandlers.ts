/** What happens when a notification arrives, and when the user opens its subject. */
import { StackActions } from '@react-navigation/native';

import { runInBackground } from '../../../shared/api/runInBackground';
import type { NotificationSummary } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { getIsOffline } from '../../../shared/store/connectionStore';
import { NOTIFICATION_APPEARANCE } from '../components/notificationAppearance';
import {
  addNotification,
  markNotificationRead,
} from '../services/notificationService';
import { useNotificationStore } from '../store/notificationStore';

function markReadInBackground({ id, read }: NotificationSummary): void {
  if (!read && !getIsOffline()) {
    runInBackground(markNotificationRead(id));
  }
}

function isLinkedToCurrentScreen({
  taskId,
  printerId,
}: NotificationSummary): boolean {
  const route = navigationRef.getCurrentRoute();
  return taskId === null
    ? route?.name === 'PrinterDetail' && route.params.printerId === printerId
    : route?.name === 'TaskDetail' && route.params.taskId === taskId;
}

/** Marks the notifications that link to the open task or printer as read. */
export function markCurrentScreenNotificationsRead(): void {
  const { items } = useNotificationStore.getState();
  items.filter(isLinkedToCurrentScreen).forEach(markReadInBackground);
}

export function openNotification(notification: NotificationSummary): void {
  const { taskId, printerId } = notification;
  // `navigate` would reuse an open detail screen that shows another record.
  if (taskId !== null) {
    navigationRef.dispatch(StackActions.push('TaskDetail', { taskId }));
  } else if (printerId !== null) {
    navigationRef.dispatch(StackActions.push('PrinterDetail', { printerId }));
  } else {
    // A notification about several offline printers links to none of them.
    navigationRef.navigate('Tabs', { screen: 'Printers' }, { pop: true });
    markReadInBackground(notification);
  }
}

/** Stores and announces a notification once, whether by socket or by push. */
export function receiveNotification(notification: NotificationSummary): void {
  if (addNotification(notification)) {
    showToast({
      ...NOTIFICATION_APPEARANCE[notification.kind],
      title: notification.title,
      message: notification.printerName ?? undefined,
      onPress: () => openNotification(notification),
    });
  }
}
