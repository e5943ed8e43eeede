/** State of My Tasks. */
import { useProfile } from '../../../shared/store/sessionStore';
import { isTaskActive } from '../../../shared/utils/tasks';
import { useTaskList } from './useTaskList';

export function useMyTasksViewModel() {
  const { organization } = useProfile();
  const list = useTaskList('mine');

  return {
    list,
    organizationName: organization.name,
    activeTaskLimit: organization.settings.maxActivePerTech,
    activeCount: list.countTasks(isTaskActive),
    urgentCount: list.countTasks(task => task.priority === 'urgent'),
  };
}
