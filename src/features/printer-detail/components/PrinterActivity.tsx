/** Issues and recent tasks, which load after the printer's row is shown. */
import { LoadErrorBanner, NoticeBanner } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { PrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';
import { OpenIssues } from './OpenIssues';
import { RecentTasks } from './RecentTasks';
import { ActivitySkeleton } from './skeletons';

type Props = { viewModel: PrinterDetailViewModel };

export function PrinterActivity({ viewModel }: Props) {
  const { detail, error } = viewModel;
  if (detail) {
    return (
      <>
        <OpenIssues detail={detail} viewModel={viewModel} />
        <RecentTasks
          tasks={detail.recentTasks}
          canViewTeamTasks={viewModel.canViewTeamTasks}
          onOpenTask={viewModel.openTask}
        />
      </>
    );
  }
  if (viewModel.isOffline) {
    return (
      <NoticeBanner
        tone="neutral"
        message={t('printerDetail.offline.activity')}
      />
    );
  }
  if (error) {
    return (
      <LoadErrorBanner
        title={t('printerDetail.activityLoadFailed')}
        error={error}
        onRetry={viewModel.refresh}
      />
    );
  }
  return <ActivitySkeleton />;
}
