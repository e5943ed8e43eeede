/** State and handlers of the bottom bar. */
import type { TaskSummary } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
import { executeTaskCommand } from '../../../shared/services/taskService';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { useClaimTask } from '../../tasks';
import {
  type BarAction,
  listBarActions,
  type SheetName,
} from '../utils/taskControls';

type Handler = { run: () => void; isPending?: boolean };

function useStatusCommand(task: TaskSummary, action: 'start' | 'pause') {
  return useAsyncAction(
    () => executeTaskCommand(task, { action }),
    error =>
      showToast({
        title: getErrorMessage(error),
        message: formatTaskReference(task),
        tone: 'warning',
      }),
  );
}

export function useActionBarViewModel(
  task: TaskSummary,
  openSheet: (name: SheetName) => void,
) {
  const isOffline = useIsOffline();
  const { claim, isClaiming } = useClaimTask(task);
  const start = useStatusCommand(task, 'start');
  const handlers: Record<BarAction, Handler> = {
    claim: { run: claim, isPending: isClaiming },
    assign: { run: () => openSheet('assign') },
    start,
    resume: start,
    pause: useStatusCommand(task, 'pause'),
    complete: { run: () => openSheet('complete') },
  };
  const actions = listBarActions(task);
  const nextAction = actions.at(-1);

  return {
    buttons: actions.map(action => ({ action, ...handlers[action] })),
    nextAction,
    disabledReason:
      isOffline && nextAction ? t(`taskDetail.offline.${nextAction}`) : null,
  };
}
