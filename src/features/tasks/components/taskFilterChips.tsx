/** The chips that filter a task list by status and by priority. */
import {
  OptionFilterChip,
  PRIORITY_OPTIONS,
  TASK_STATUS_TONES,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { ACTIVE_TASK_STATUSES } from '../../../shared/utils/tasks';
import type { TaskListState } from '../viewmodels/useTaskList';

const STATUS_ICONS = {
  assigned: 'account-arrow-left-outline',
  in_progress: 'play',
  paused: 'pause',
} as const;

const STATUS_OPTIONS = ACTIVE_TASK_STATUSES.map(status => ({
  value: status,
  label: t(`enums.taskStatus.${status}`),
  icon: STATUS_ICONS[status],
  tone: TASK_STATUS_TONES[status],
}));

type Props = { list: TaskListState };

export function StatusFilterChip({ list }: Props) {
  return (
    <OptionFilterChip
      label={t('tasks.filters.status')}
      options={STATUS_OPTIONS}
      value={list.filters.status}
      onChange={status => list.updateFilters({ status })}
    />
  );
}

export function PriorityFilterChip({ list }: Props) {
  return (
    <OptionFilterChip
      label={t('tasks.filters.priority')}
      options={PRIORITY_OPTIONS}
      value={list.filters.priority}
      onChange={priority => list.updateFilters({ priority })}
    />
  );
}
