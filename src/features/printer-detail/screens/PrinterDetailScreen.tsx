/** Printer Detail: where it stands, what is wrong, and what has been done. */
import {
  ActionSheet,
  ConnectionBanner,
  DetailScaffold,
  IconButton,
  NoticeBanner,
  ScreenContainer,
  useSheet,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { KioskCard } from '../components/KioskCard';
import { PrinterActivity } from '../components/PrinterActivity';
import { PrinterHeading } from '../components/PrinterHeading';
import { PrinterPlaceholder } from '../components/PrinterPlaceholder';
import { HeadingSkeleton } from '../components/skeletons';
import { usePrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';

export function PrinterDetailScreen({
  route,
}: StackScreenProps<'PrinterDetail'>) {
  const { printerId } = route.params;
  const viewModel = usePrinterDetailViewModel(printerId);
  const { printer, detail, menuActions } = viewModel;
  const menu = useSheet();
  const hasMenu = menuActions.length > 0;
  return (
    <ScreenContainer>
      <DetailScaffold
        // A toast can open another printer by replacing the route's parameters.
        key={printerId}
        title={t('printerDetail.title')}
        action={
          hasMenu && (
            <IconButton
              icon="dots-horizontal"
              label={t('printerDetail.menu.label')}
              onPress={menu.open}
            />
          )
        }
        header={
          printer ? (
            <PrinterHeading printer={printer} />
          ) : (
            viewModel.isLoading && <HeadingSkeleton />
          )
        }
        banner={
          <ConnectionBanner
            offlineMessage={viewModel.offlineReason}
            error={detail && viewModel.error}
            onRetry={viewModel.refresh}
          />
        }
        isRefreshing={viewModel.isRefreshing && viewModel.hasContent}
        onRefresh={viewModel.refresh}
      >
        {printer?.status === 'retired' && (
          <NoticeBanner
            tone="neutral"
            icon="archive-outline"
            title={t('printerDetail.retired.title')}
            message={t('printerDetail.retired.message')}
          />
        )}
        {printer ? (
          <>
            <KioskCard
              printer={printer}
              lastReadingAt={detail?.lastReadingAt}
            />
            <PrinterActivity viewModel={viewModel} />
          </>
        ) : (
          <PrinterPlaceholder viewModel={viewModel} />
        )}
      </DetailScaffold>
      <ActionSheet
        isVisible={menu.isVisible && hasMenu}
        onClose={menu.close}
        title={t('printerDetail.menu.label')}
        subtitle={printer?.name}
        actions={menuActions}
        disabledReason={viewModel.offlineReason}
      />
    </ScreenContainer>
  );
}
