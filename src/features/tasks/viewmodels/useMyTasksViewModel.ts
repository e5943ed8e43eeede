/** State and handlers of My Tasks. */
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useHasPermission,
  useProfile,
} from '../../../shared/store/sessionStore';
import { isTaskActive } from '../../../shared/utils/tasks';
import { useTaskCount } from './useTaskCount';
import { useTaskList } from './useTaskList';

export function useMyTasksViewModel() {
  const navigation = useStackNavigation();
  const { organization } = useProfile();
  const canClaimTasks = useHasPermission('claim_tasks');
  const openTaskCount = useTaskCount('available');
  const list = useTaskList('mine');

  return {
    list,
    organizationName: organization.name,
    activeTaskLimit: organization.settings.maxActivePerTech,
    activeCount: list.countTasks(isTaskActive),
    urgentCount: list.countTasks(task => task.priority === 'urgent'),
    availableCount: canClaimTasks ? openTaskCount : 0,
    openAvailableTab: () =>
      navigation.navigate('Tabs', { screen: 'Available' }),
  };
}
