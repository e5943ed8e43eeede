/** Tags for task priority, task status and printer status. */
import type { PrinterStatus, TaskPriority, TaskStatus } from '../../api/types';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { TASK_PRIORITIES } from '../../utils/tasks';
import type { IconName } from '../primitives/Icon';
import { Tag } from './Tag';

export const PRIORITY_APPEARANCE = {
  urgent: { tone: 'danger', icon: 'alert-circle' },
  high: { tone: 'warning', icon: 'chevron-double-up' },
  normal: { tone: 'info', icon: 'equal' },
  low: { tone: 'neutral', icon: 'chevron-down' },
} as const satisfies Record<TaskPriority, { tone: Tone; icon: IconName }>;

export const PRIORITY_OPTIONS = TASK_PRIORITIES.map(priority => ({
  value: priority,
  label: t(`enums.taskPriority.${priority}`),
  ...PRIORITY_APPEARANCE[priority],
}));

export const TASK_STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'neutral',
  assigned: 'accent',
  in_progress: 'info',
  paused: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

const PRINTER_STATUS_TONES: Record<PrinterStatus, Tone> = {
  ok: 'success',
  attention: 'warning',
  offline: 'danger',
  retired: 'neutral',
};

export function PriorityTag({ priority }: { priority: TaskPriority }) {
  return (
    <Tag
      label={t(`enums.taskPriority.${priority}`)}
      {...PRIORITY_APPEARANCE[priority]}
    />
  );
}

export function TaskStatusTag({ status }: { status: TaskStatus }) {
  return (
    <Tag
      hasDot
      label={t(`enums.taskStatus.${status}`)}
      tone={TASK_STATUS_TONES[status]}
    />
  );
}

export function PrinterStatusTag({ status }: { status: PrinterStatus }) {
  return (
    <Tag
      hasDot
      label={t(`enums.printerStatus.${status}`)}
      tone={PRINTER_STATUS_TONES[status]}
    />
  );
}
