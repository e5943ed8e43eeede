/** The sheet in which a lead assigns or reassigns a task. */
import type { TaskSummary } from '../../../shared/api/types';
import { Button, type SheetProps } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { useAssignViewModel } from '../viewmodels/useAssignViewModel';
import { MemberPickerSheet } from './MemberPickerSheet';

type Props = SheetProps & { task: TaskSummary };

export function AssignSheet({ task, isVisible, onClose }: Props) {
  const viewModel = useAssignViewModel(task, isVisible, onClose);
  const { selectedMember, isOffline } = viewModel;
  return (
    <MemberPickerSheet
      isVisible={isVisible}
      onClose={viewModel.closeSheet}
      isPending={viewModel.isAssigning}
      title={t(
        task.assigneeId ? 'team.assign.reassignTitle' : 'team.assign.title',
      )}
      subtitle={formatTaskReference(task)}
      members={viewModel.members}
      selectedId={selectedMember?.id}
      currentAssigneeId={task.assigneeId}
      onSelect={viewModel.selectMember}
      errorMessage={viewModel.errorMessage}
      disabledReason={isOffline ? t('team.assign.offline') : null}
      footer={
        <Button
          label={
            selectedMember
              ? t('team.assign.confirm', { name: selectedMember.displayName })
              : t('team.assign.choose')
          }
          isLoading={viewModel.isAssigning}
          isDisabled={isOffline || !selectedMember}
          onPress={viewModel.assignTask}
        />
      }
    />
  );
}
