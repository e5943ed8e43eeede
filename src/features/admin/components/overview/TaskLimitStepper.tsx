/** The minus and plus buttons around the active task limit. */
import { StyleSheet, View } from 'react-native';

import { IconButton, ThemedText } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';

type Props = {
  value: number;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (step: number) => void;
};

export function TaskLimitStepper({
  value,
  canDecrease,
  canIncrease,
  onStep,
}: Props) {
  const label = t('admin.settings.limit.title');
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('admin.settings.limit.decrease')}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <ThemedText
        variant="barTitle"
        aria-label={t('common.labelledValue', { label, value })}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </ThemedText>
      <IconButton
        icon="plus"
        label={t('admin.settings.limit.increase')}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Two digits fit, so the buttons do not move under repeated taps.
  value: { minWidth: 36, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
