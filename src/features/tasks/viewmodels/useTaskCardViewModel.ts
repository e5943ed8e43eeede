/** The text and handler of a task card. */
import type { TaskSummary } from '../../../shared/api/types';
import { useIsNarrowLayout } from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { usePrinter } from '../../../shared/store/printerStore';
import { formatPrinterLocation } from '../../../shared/utils/printers';
import { isTaskOverdue } from '../../../shared/utils/tasks';
import { joinDetails } from '../../../shared/utils/text';
import { formatDueTime } from '../../../shared/utils/time';

export function useTaskCardViewModel(task: TaskSummary) {
  const navigation = useStackNavigation();
  const printer = usePrinter(task.printerId);
  const isNarrow = useIsNarrowLayout();
  const now = useCurrentMinute();
  const printerName = printer?.name ?? task.printerName;
  const location = printer && formatPrinterLocation(printer);
  const numberAndType = joinDetails(
    t('common.taskNumber', { taskNumber: task.taskNumber }),
    !isNarrow && t(`enums.taskType.${task.type}`),
  );

  return {
    printerName,
    location,
    numberAndType,
    dueText: formatDueTime(task.dueAt, now),
    isOverdue: isTaskOverdue(task, now),
    accessibilityLabel: joinDetails(
      task.title,
      t(`enums.taskPriority.${task.priority}`),
      t(`enums.taskStatus.${task.status}`),
      printerName,
      location,
      numberAndType,
    ),
    openTask: () => navigation.navigate('TaskDetail', { taskId: task.id }),
  };
}
