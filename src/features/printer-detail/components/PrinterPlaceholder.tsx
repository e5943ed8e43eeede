/** What the screen shows without a printer: deleted, a failure or loading. */
import { EmptyState, LoadErrorState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { PrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';
import { ActivitySkeleton, KioskCardSkeleton } from './skeletons';

type Props = { viewModel: PrinterDetailViewModel };

export function PrinterPlaceholder({ viewModel }: Props) {
  if (viewModel.isNotFound) {
    return (
      <EmptyState
        icon="trash-can-outline"
        tone="neutral"
        title={t('printerDetail.deleted.title')}
        message={t('printerDetail.deleted.message')}
        action={{
          label: t('printerDetail.deleted.goBack'),
          onPress: viewModel.goBack,
        }}
      />
    );
  }
  return viewModel.error ? (
    <LoadErrorState
      title={t('printerDetail.loadFailed')}
      error={viewModel.error}
      onRetry={viewModel.refresh}
    />
  ) : (
    <>
      <KioskCardSkeleton />
      <ActivitySkeleton />
    </>
  );
}
