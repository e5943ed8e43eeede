/** The sheet that changes a task's priority. */
import { useState } from 'react';

import type { TaskPriority, TaskSummary } from '../../../../shared/api/types';
import {
  BottomSheet,
  Button,
  OptionRow,
  PRIORITY_OPTIONS,
  RowGroup,
  type SheetProps,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { formatTaskReference } from '../../../../shared/utils/tasks';
import { useSheetCommand } from '../../viewmodels/useSheetCommand';

type Props = SheetProps & { task: TaskSummary };

export function PrioritySheet({ task, isVisible, onClose }: Props) {
  const [selection, setSelection] = useState<TaskPriority | null>(null);
  const { runCommand, isPending, errorMessage, disabledReason, close } =
    useSheetCommand(task, () => {
      setSelection(null);
      onClose();
    });
  const priority = selection ?? task.priority;

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={close}
      isPending={isPending}
      title={t('taskDetail.actions.priority')}
      subtitle={formatTaskReference(task)}
      errorMessage={errorMessage}
      disabledReason={disabledReason}
      footer={
        <Button
          label={t('taskDetail.savePriority')}
          isLoading={isPending}
          isDisabled={disabledReason !== null || priority === task.priority}
          onPress={() => runCommand({ action: 'priority', priority })}
        />
      }
    >
      <RowGroup>
        {PRIORITY_OPTIONS.map(option => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === priority}
            onPress={() => setSelection(option.value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
