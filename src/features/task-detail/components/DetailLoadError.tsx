/** Replaces the sections that did not load, under a task known from a list. */
import type { ApiError } from '../../../shared/api/apiError';
import { LoadErrorBanner, NoticeBanner } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';

type Props = { error: ApiError; onRetry: () => void };

export function DetailLoadError(props: Props) {
  return useIsOffline() ? (
    <NoticeBanner tone="neutral" message={t('taskDetail.detailOffline')} />
  ) : (
    <LoadErrorBanner {...props} title={t('taskDetail.detailFailed')} />
  );
}
