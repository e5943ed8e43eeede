/** A failed load with Retry: in place of content, or above existing content. */
import { t, getErrorMessage } from '../../i18n';
import { EmptyState } from './EmptyState';
import { NoticeBanner } from './NoticeBanner';

type Props = { error: unknown; onRetry: () => void; title?: string };

export function LoadErrorState({
  error,
  onRetry,
  title = t('common.loadFailed'),
  isRetrying,
}: Props & { isRetrying?: boolean }) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

export function LoadErrorBanner({
  error,
  onRetry,
  title = t('common.refreshFailed'),
}: Props) {
  return (
    <NoticeBanner
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
