/** The sheet that confirms returning a task to the pool. */
import type { TaskSummary } from '../../../../shared/api/types';
import {
  ConfirmationSheet,
  type SheetProps,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useProfile } from '../../../../shared/store/sessionStore';
import { formatTaskReference } from '../../../../shared/utils/tasks';
import { useLeaveTask } from '../../viewmodels/useLeaveTask';
import { useSheetCommand } from '../../viewmodels/useSheetCommand';

type Props = SheetProps & { task: TaskSummary };

export function ReleaseSheet({ task, isVisible, onClose }: Props) {
  const isOwnTask = task.assigneeId === useProfile().user.id;
  const leaveTask = useLeaveTask(task, t('taskDetail.release.done'));
  const { runCommand, close, ...commandState } = useSheetCommand(
    task,
    onClose,
    isOwnTask ? leaveTask : undefined,
  );
  return (
    <ConfirmationSheet
      {...commandState}
      isVisible={isVisible}
      onClose={close}
      title={t('taskDetail.release.title')}
      subtitle={formatTaskReference(task)}
      message={
        isOwnTask || task.assigneeName === null
          ? t('taskDetail.release.ownMessage')
          : t('taskDetail.release.otherMessage', { name: task.assigneeName })
      }
      confirmLabel={t('taskDetail.actions.release')}
      cancelLabel={t('taskDetail.keepTask')}
      onConfirm={() => runCommand({ action: 'release' })}
    />
  );
}
