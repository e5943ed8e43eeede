/** What happens when a notification arrives, and when the user taps one. */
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

export function openNotification({
  id,
  read,
  taskId,
  printerId,
}: NotificationSummary): void {
  if (!read && !getIsOffline()) {
    runInBackground(markNotificationRead(id));
  }
  // `navigate` would reuse an open detail screen that shows another record.
  if (taskId !== null) {
    navigationRef.dispatch(StackActions.push('TaskDetail', { taskId }));
  } else if (printerId !== null) {
    navigationRef.dispatch(StackActions.push('PrinterDetail', { printerId }));
  } else {
    // A notification about several offline printers links to none of them.
    navigationRef.navigate('Tabs', { screen: 'Printers' }, { pop: true });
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
