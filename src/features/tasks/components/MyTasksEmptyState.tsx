/** The empty state of My Tasks, with the user's most useful next step. */
import { EmptyState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useNextStep } from '../viewmodels/useNextStep';

export function MyTasksEmptyState() {
  const { message, ...action } = useNextStep();
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('tasks.mine.emptyTitle')}
      message={message}
      action={action}
    />
  );
}
