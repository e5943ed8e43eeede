/** What an empty My Tasks suggests, which depends on the user's permissions. */
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { useHasPermission } from '../../../shared/store/sessionStore';
import { useTaskCount } from './useTaskCount';

type NextStep = { message: string; label: string; onPress: () => void };

export function useNextStep(): NextStep {
  const navigation = useStackNavigation();
  const canClaimTasks = useHasPermission('claim_tasks');
  const canManageTasks = useHasPermission('manage_tasks');
  const canManageOrganization = useHasPermission('manage_organization');
  const hasPrinters = usePrinterStore(
    table => Object.keys(table.rowsById).length > 0,
  );
  const openTaskCount = useTaskCount('available');

  if (canManageOrganization && !hasPrinters) {
    return {
      message: t('tasks.mine.setUpMessage'),
      label: t('tasks.mine.setUp'),
      onPress: () => navigation.navigate('Admin'),
    };
  }
  if (canClaimTasks && openTaskCount > 0) {
    return {
      message: t('tasks.mine.availableCount', { count: openTaskCount }),
      label: t('tasks.mine.seeAvailable'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Available' }),
    };
  }
  return {
    message: t('tasks.mine.emptyMessage'),
    label: t(canManageTasks ? 'tasks.mine.seeTeam' : 'tasks.mine.seePrinters'),
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: canManageTasks ? 'Team' : 'Printers',
      }),
  };
}
