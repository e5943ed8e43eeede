/** Replaces a task that is no longer visible, or that failed to load. */
import type { ApiError } from '../../../shared/api/apiError';
import { EmptyState, LoadErrorState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';

type Props = {
  isNotFound: boolean;
  error: ApiError | null;
  onRetry: () => void;
};

export function TaskPlaceholder({ isNotFound, error, onRetry }: Props) {
  const navigation = useStackNavigation();
  if (isNotFound) {
    return (
      <EmptyState
        icon="clipboard-off-outline"
        tone="neutral"
        title={t('taskDetail.notFound.title')}
        message={t('taskDetail.notFound.message')}
        action={{
          label: t('taskDetail.notFound.back'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  return (
    error && (
      <LoadErrorState
        title={t('taskDetail.loadFailed')}
        error={error}
        onRetry={onRetry}
      />
    )
  );
}
