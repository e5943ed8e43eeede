/** A task card with the Take button. */
import { memo } from 'react';

import type { TaskSummary } from '../../../shared/api/types';
import { Button } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAvailableCardViewModel } from '../viewmodels/useAvailableCardViewModel';
import { TaskCard } from './TaskCard';

type Props = {
  task: TaskSummary;
  hasRowJustMoved: (taskId: string) => boolean;
};

export const AvailableTaskCard = memo(function AvailableTaskCard({
  task,
  hasRowJustMoved,
}: Props) {
  const { canClaim, isClaiming, claimTask } = useAvailableCardViewModel(
    task,
    hasRowJustMoved,
  );
  return (
    <TaskCard
      task={task}
      action={
        <Button
          size="compact"
          label={t('tasks.available.take')}
          accessibilityLabel={t('tasks.available.takeTask', {
            title: task.title,
          })}
          isLoading={isClaiming}
          isDisabled={!canClaim}
          onPress={claimTask}
        />
      }
    />
  );
});
