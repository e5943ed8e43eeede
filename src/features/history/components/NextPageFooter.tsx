/** The end of the loaded tasks, while older ones exist on the server. */
import {
  Button,
  DisabledReason,
  LoadErrorBanner,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { HistoryViewModel } from '../viewmodels/useHistoryViewModel';

type Props = { viewModel: HistoryViewModel };

export function NextPageFooter({ viewModel }: Props) {
  if (!viewModel.hasNextPage) {
    return null;
  }
  if (viewModel.isOffline) {
    return <DisabledReason text={t('history.nextPage.offline')} />;
  }
  if (viewModel.nextPageError) {
    return (
      <LoadErrorBanner
        title={t('history.nextPage.failed')}
        error={viewModel.nextPageError}
        onRetry={viewModel.loadNextPage}
      />
    );
  }
  return (
    <Button
      variant="link"
      label={t('history.nextPage.load')}
      isLoading={viewModel.isLoadingNextPage}
      onPress={viewModel.loadNextPage}
    />
  );
}
