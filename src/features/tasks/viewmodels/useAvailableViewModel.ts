/** State and handlers of Available Tasks. */
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useProfile } from '../../../shared/store/sessionStore';
import { joinDetails } from '../../../shared/utils/text';
import { useRowMoveGuard } from './useRowMoveGuard';
import { useTaskCount } from './useTaskCount';
import { useTaskList } from './useTaskList';

function formatCapacity(openCount: number, remainingCount: number): string {
  return joinDetails(
    t('tasks.available.openCount', { count: openCount }),
    remainingCount > 0
      ? t('tasks.available.capacity', { count: remainingCount })
      : t('tasks.available.atLimit'),
  );
}

export function useAvailableViewModel() {
  const navigation = useStackNavigation();
  const { name, settings } = useProfile().organization;
  const remainingCount = settings.maxActivePerTech - useTaskCount('mine');
  const list = useTaskList('available');
  const hasRowJustMoved = useRowMoveGuard(list.tasks);

  return {
    list,
    subtitle: list.hasContent
      ? formatCapacity(list.tasks.length, remainingCount)
      : name,
    hasRowJustMoved,
    openMyTasksTab: () => navigation.navigate('Tabs', { screen: 'MyTasks' }),
  };
}
