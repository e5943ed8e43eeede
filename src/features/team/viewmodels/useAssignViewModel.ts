/** State and handlers of the Assign sheet. */
import { useState } from 'react';

import type { Member, TaskSummary } from '../../../shared/api/types';
import { showSuccessToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
import { executeTaskCommand } from '../../../shared/services/taskService';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { useMembers } from './useMembers';

// The version is the one that the lead saw when choosing, so a claim that
// arrives afterwards is a conflict and is not silently overridden.
type Selection = { member: Member; version: number };

export function useAssignViewModel(
  task: TaskSummary,
  isVisible: boolean,
  onClose: () => void,
) {
  const members = useMembers(isVisible);
  const isOffline = useIsOffline();
  const [selection, setSelection] = useState<Selection | null>(null);

  const assignment = useAsyncAction(
    async ({ member, version }: Selection) => {
      await executeTaskCommand(
        { id: task.id, version },
        { action: 'assign', assigneeId: member.id },
      );
      setSelection(null);
      onClose();
      showSuccessToast(
        t('team.assign.done', { name: member.displayName }),
        formatTaskReference(task),
      );
    },
    ({ status }) => {
      // A refusal makes the choice obsolete; any other failure can be retried.
      if (status !== null && status < 500) {
        setSelection(null);
        void members.reload();
      }
    },
  );

  return {
    members,
    isOffline,
    selectedMember: selection?.member,
    isAssigning: assignment.isPending,
    errorMessage: assignment.error && getErrorMessage(assignment.error),
    selectMember: (member: Member) => {
      assignment.clearError();
      setSelection({ member, version: task.version });
    },
    assignTask: () => {
      if (selection) {
        assignment.run(selection);
      }
    },
    closeSheet: () => {
      assignment.clearError();
      setSelection(null);
      onClose();
    },
  };
}
