/** State and handler of the Take button on a row of Available Tasks. */
import type { TaskSummary } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { useClaimTask } from './useClaimTask';

export function useAvailableCardViewModel(
  task: TaskSummary,
  hasRowJustMoved: (taskId: string) => boolean,
) {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { claim, isClaiming } = useClaimTask(task, {
    onClaimed: () =>
      showToast({
        title: t('tasks.available.taken'),
        message: formatTaskReference(task),
        tone: 'success',
        onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
      }),
  });

  function claimTask(): void {
    // A tap on a row that has just moved was aimed at another task.
    if (!hasRowJustMoved(task.id)) {
      claim();
    }
  }

  return {
    canClaim: !isOffline && task.allowedActions.includes('claim'),
    isClaiming,
    claimTask,
  };
}
