/** How a closed task ended: its resolution, or why it was cancelled. */
import { StyleSheet, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  Icon,
  TASK_STATUS_TONES,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  CARD_PADDING,
  CORNER_RADIUS,
  SPACE,
  useTheme,
} from '../../../shared/theme';

const OUTCOME_ICONS = {
  completed: 'check-circle-outline',
  cancelled: 'cancel',
} as const;

type Props = { task: TaskSummary };

export function TaskOutcome({ task }: Props) {
  const { tints } = useTheme();
  const { status, resolution, cancelReason } = task;
  if (status !== 'completed' && status !== 'cancelled') {
    return null;
  }
  const tone = TASK_STATUS_TONES[status];
  return (
    <View style={[styles.card, { backgroundColor: tints[tone] }]}>
      <View style={styles.heading}>
        <Icon name={OUTCOME_ICONS[status]} color={tone} />
        <ThemedText
          role="heading"
          variant="label"
          color={tone}
          style={styles.title}
        >
          {t(`taskDetail.outcome.${status}`)}
        </ThemedText>
      </View>
      <ThemedText selectable>
        {resolution ?? cancelReason ?? t('taskDetail.outcome.noReason')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    padding: CARD_PADDING,
    borderRadius: CORNER_RADIUS.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
