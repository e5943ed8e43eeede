/** The strip under a header that reports being offline or a failed refresh. */
import { StyleSheet, View } from 'react-native';

import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { t } from '../../i18n';
import { useIsOffline } from '../../store/connectionStore';
import { useSyncStore } from '../../store/syncStore';
import { SCREEN_MARGIN, SPACE } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { LoadErrorBanner } from './LoadError';
import { NoticeBanner } from './NoticeBanner';

type Props = {
  /** Says which of the screen's controls are disabled while offline. */
  offlineMessage?: string;
  /** The error of a refresh that left earlier content on the screen. */
  error?: Error | null;
  onRetry?: () => void;
};

export function ConnectionBanner({ offlineMessage, error, onRetry }: Props) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <View style={styles.container}>
        <OfflineBanner message={offlineMessage} />
      </View>
    );
  }
  return error && onRetry ? (
    <View style={styles.container}>
      <LoadErrorBanner error={error} onRetry={onRetry} />
    </View>
  ) : null;
}

function OfflineBanner({ message }: { message?: string }) {
  const now = useCurrentMinute();
  const lastSyncedAt = useSyncStore(state => state.lastSyncedAt);
  const isNarrow = useIsNarrowLayout();
  const time = lastSyncedAt ? formatTimestamp(lastSyncedAt, now) : undefined;
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineBanner')}
      message={isNarrow ? joinDetails(time, message) : message}
      trailingText={isNarrow ? undefined : time}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACE.md },
});
