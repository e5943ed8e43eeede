/** A printer's toner and paper levels, as two labelled bars. */
import { View } from 'react-native';

import type { PrinterSummary } from '../../api/types';
import { t } from '../../i18n';
import { CORNER_RADIUS, createThemedStyles, SPACE } from '../../theme';
import { ThemedText } from '../primitives/ThemedText';

const LOW_LEVEL_PERCENT = 15;

type Props = { printer: Pick<PrinterSummary, 'tonerPct' | 'paperPct'> };

export function SupplyLevels({ printer }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.levels}>
      <LevelBar label={t('common.levels.toner')} percent={printer.tonerPct} />
      <LevelBar label={t('common.levels.paper')} percent={printer.paperPct} />
    </View>
  );
}

function describeLevel(percent: number | null) {
  if (percent === null) {
    return {
      value: t('common.levels.notReported'),
      color: 'secondaryText',
    } as const;
  }
  return percent < LOW_LEVEL_PERCENT
    ? ({ value: t('common.levels.low', { percent }), color: 'danger' } as const)
    : ({
        value: t('common.levels.percent', { percent }),
        color: 'text',
      } as const);
}

function LevelBar({
  label,
  percent,
}: {
  label: string;
  percent: number | null;
}) {
  const styles = useStyles();
  const { value, color } = describeLevel(percent);
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label, value })}
      style={styles.level}
    >
      <View style={styles.labels}>
        <ThemedText variant="caption" color="secondaryText">
          {label}
        </ThemedText>
        <ThemedText
          variant="caption"
          weight={percent === null ? 'regular' : 'semibold'}
          color={color}
        >
          {value}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            color === 'danger' && styles.lowFill,
            { width: `${percent ?? 0}%` },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ indicators, tints }) => ({
  levels: { flexDirection: 'row', gap: SPACE.lg },
  level: { flex: 1, justifyContent: 'space-between', gap: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  track: {
    height: 6,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.neutral,
  },
  fill: {
    height: '100%',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: indicators.info,
  },
  lowFill: { backgroundColor: indicators.danger },
}));
