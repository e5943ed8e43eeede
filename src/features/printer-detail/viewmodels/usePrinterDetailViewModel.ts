/** State and navigation handlers of Printer Detail. */
import { compact } from 'es-toolkit';

import type { IssueSummary } from '../../../shared/api/types';
import type { SheetAction } from '../../../shared/components';
import { usePrinterDetail } from '../../../shared/hooks/useStoredDetail';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useHasPermission } from '../../../shared/store/sessionStore';

export type PrinterDetailViewModel = ReturnType<
  typeof usePrinterDetailViewModel
>;

export function usePrinterDetailViewModel(printerId: string) {
  const navigation = useStackNavigation();
  const { row: printer, ...detailState } = usePrinterDetail(printerId);
  const isOffline = useIsOffline();
  const isInService = printer !== undefined && printer.status !== 'retired';
  const canManageTasks = useHasPermission('manage_tasks');
  const canCreateTask = canManageTasks && isInService;
  const canReportIssue = useHasPermission('report_issues') && isInService;
  const canEdit =
    useHasPermission('manage_organization') && printer !== undefined;

  function createTask(issues: IssueSummary[]): void {
    const issueIds = issues.map(issue => issue.id);
    navigation.navigate('NewTask', { printerId, issueIds });
  }

  const menuActions = compact<SheetAction | false>([
    canCreateTask && {
      label: t('printerDetail.menu.newTask'),
      description: t('printerDetail.menu.newTaskDescription'),
      icon: 'plus',
      isDisabled: isOffline,
      onPress: () => createTask([]),
    },
    canEdit && {
      label: t('printerDetail.menu.edit'),
      description: t('printerDetail.menu.editDescription'),
      icon: 'pencil-outline',
      isDisabled: isOffline,
      onPress: () => navigation.navigate('AdminPrinterForm', { printerId }),
    },
  ]);
  const hasDisabledControls = isOffline && (canManageTasks || canReportIssue);

  return {
    ...detailState,
    printer,
    isOffline,
    offlineReason: hasDisabledControls
      ? t('printerDetail.offline.changes')
      : undefined,
    canCreateTask,
    canDismissIssue: canManageTasks,
    canReportIssue,
    canViewTeamTasks: useHasPermission('view_team_tasks'),
    menuActions,
    createTask,
    openTask: (taskId: string) => navigation.navigate('TaskDetail', { taskId }),
    goBack: () => navigation.goBack(),
  };
}
