/** What the tab shows without rows: no match, loading, a failure or empty. */
import {
  EmptyState,
  LoadErrorState,
  NoMatchState,
  RowGroupSkeleton,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { PrintersViewModel } from '../viewmodels/usePrintersViewModel';

type Props = { viewModel: PrintersViewModel };

export function PrintersPlaceholder({ viewModel }: Props) {
  if (viewModel.hasPrinters) {
    return (
      <NoMatchState
        cause="search"
        title={t('printers.noMatch')}
        onClear={() => viewModel.setQuery('')}
      />
    );
  }
  if (viewModel.isLoading) {
    return <RowGroupSkeleton rowCount={8} />;
  }
  if (!viewModel.hasContent) {
    return (
      <LoadErrorState
        title={t('printers.loadFailed')}
        error={viewModel.error}
        isRetrying={viewModel.isRefreshing}
        onRetry={viewModel.refresh}
      />
    );
  }
  const { canAddPrinter, addPrinter } = viewModel;
  return (
    <EmptyState
      icon="printer-outline"
      title={t('printers.empty.title')}
      message={t(
        `printers.empty.${canAddPrinter ? 'adminMessage' : 'message'}`,
      )}
      action={
        canAddPrinter
          ? {
              label: t('printers.empty.add'),
              icon: 'plus',
              onPress: addPrinter,
            }
          : undefined
      }
    />
  );
}
