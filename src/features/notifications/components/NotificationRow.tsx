import { memo } from 'react';
import { View } from 'react-native';

import type { NotificationSummary } from '../../../shared/api/types';
import { IconTile, ListRow } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { CORNER_RADIUS, createThemedStyles } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { formatRecentTime } from '../../../shared/utils/time';
import { NOTIFICATION_APPEARANCE } from './notificationAppearance';

type Props = {
  notification: NotificationSummary;
  now: number;
  onPress: (notification: NotificationSummary) => void;
};

/** One alert; bold and with a dot while it is unread. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  now,
  onPress,
}: Props) {
  const styles = useStyles();
  const { title, kind, read, printerName, createdAt } = notification;
  const subtitle = joinDetails(printerName, formatRecentTime(createdAt, now));
  return (
    <ListRow
      title={title}
      maxTitleLines={4}
      titleWeight={read ? 'regular' : 'bold'}
      subtitle={subtitle}
      leading={<IconTile {...NOTIFICATION_APPEARANCE[kind]} size="medium" />}
      trailing={!read && <View style={styles.unreadDot} />}
      accessibilityLabel={joinDetails(
        !read && t('notifications.unread'),
        title,
        subtitle,
      )}
      onPress={() => onPress(notification)}
    />
  );
});

const useStyles = createThemedStyles(({ indicators }) => ({
  unreadDot: {
    width: 9,
    height: 9,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: indicators.info,
  },
}));
