/** The overflow sheet, with the allowed actions that are not in the bottom bar. */
import type { TaskSummary } from '../../../../shared/api/types';
import { ActionSheet, type SheetProps } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { formatTaskReference } from '../../../../shared/utils/tasks';
import { listMenuActions, type MenuAction } from '../../utils/taskControls';
import { useOfflineReason } from '../../viewmodels/useOfflineReason';
import { ACTION_ICONS } from '../actionIcons';

type Props = SheetProps & {
  task: TaskSummary;
  onSelect: (action: MenuAction) => void;
};

export function TaskMenuSheet({ task, onSelect, ...sheetProps }: Props) {
  const disabledReason = useOfflineReason();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('taskDetail.actions.more')}
      subtitle={formatTaskReference(task)}
      disabledReason={disabledReason}
      actions={listMenuActions(task).map(action => ({
        label: t(
          `taskDetail.actions.${action === 'assign' ? 'reassign' : action}`,
        ),
        description: t(`taskDetail.actionDescriptions.${action}`),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'cancel',
        isDisabled: disabledReason !== null,
        onPress: () => onSelect(action),
      }))}
    />
  );
}
