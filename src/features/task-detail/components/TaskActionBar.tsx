/** The bottom bar: Note, then the actions that advance the task. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import { BottomBar, Button } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { CARD_GAP, SPACE } from '../../../shared/theme';
import type { SheetName } from '../utils/taskControls';
import { useActionBarViewModel } from '../viewmodels/useActionBarViewModel';
import { ACTION_ICONS } from './actionIcons';

// With less window width than this per button, only the labels fit in one row.
const MIN_WIDTH_WITH_ICON = 116;

type Props = { task: TaskSummary; onOpenSheet: (name: SheetName) => void };

export function TaskActionBar({ task, onOpenSheet }: Props) {
  const { buttons, nextAction, disabledReason } = useActionBarViewModel(
    task,
    onOpenSheet,
  );
  const { width, fontScale } = useWindowDimensions();
  const hasIcons =
    width / (buttons.length + 1) >= MIN_WIDTH_WITH_ICON * fontScale;

  return (
    <BottomBar disabledReason={disabledReason}>
      <View style={styles.row}>
        {task.allowedActions.includes('note') && (
          <Button
            variant="secondary"
            label={t(`taskDetail.actions.${nextAction ? 'note' : 'addNote'}`)}
            accessibilityLabel={t('taskDetail.actions.addNote')}
            icon={hasIcons ? 'note-plus-outline' : undefined}
            onPress={() => onOpenSheet('note')}
            style={styles.secondary}
          />
        )}
        {buttons.map(({ action, run, isPending }) => {
          const variant = action === nextAction ? 'primary' : 'secondary';
          return (
            <Button
              key={action}
              variant={variant}
              label={t(`taskDetail.actions.${action}`)}
              icon={hasIcons ? ACTION_ICONS[action] : undefined}
              isLoading={isPending}
              isDisabled={disabledReason !== null}
              onPress={run}
              style={styles[variant]}
            />
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  secondary: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  primary: { flexGrow: 2, paddingHorizontal: SPACE.sm },
});
