/** The translucent panels of a header: counts, or labelled facts. */
import type { PropsWithChildren } from 'react';
import { View, type ViewStyle } from 'react-native';

import { t } from '../../i18n';
import {
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../theme';
import { ThemedText } from '../primitives/ThemedText';

type Statistic = {
  label: string;
  /** Null while the value is loading. */
  value: number | null;
  suffix?: string;
  /** Highlights a value above zero. */
  isCritical?: boolean;
};

type Fact = { label: string; value: string; isCritical?: boolean };

export function StatisticsPanel({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {statistics.map(({ label, value, suffix, isCritical }, index) => {
        const count = value ?? t('common.noValue');
        const suffixText = value !== null && suffix ? ` ${suffix}` : '';
        return (
          <PanelCell
            key={label}
            index={index}
            label={label}
            value={`${count}${suffixText}`}
            style={styles.statistic}
          >
            <ThemedText
              variant="detailTitle"
              color={isCritical && value ? 'danger' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {count}
              <ThemedText
                variant="secondary"
                weight="medium"
                color="secondaryText"
              >
                {suffixText}
              </ThemedText>
            </ThemedText>
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </ThemedText>
          </PanelCell>
        );
      })}
    </View>
  );
}

export function FactsPanel({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {facts.map(({ label, value, isCritical }, index) => (
        <PanelCell
          key={label}
          index={index}
          label={label}
          value={value}
          style={styles.fact}
        >
          <ThemedText variant="caption" color="secondaryText">
            {label}
          </ThemedText>
          <ThemedText
            variant="rowTitle"
            color={isCritical ? 'danger' : 'text'}
            selectable
          >
            {value}
          </ThemedText>
        </PanelCell>
      ))}
    </View>
  );
}

type CellProps = PropsWithChildren<{
  index: number;
  label: string;
  value: string;
  style: ViewStyle;
}>;

function PanelCell({ index, label, value, style, children }: CellProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label, value })}
      style={[styles.cell, style, index > 0 && styles.dividedCell]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { paddingLeft: CARD_PADDING },
  statistic: { flex: 1, paddingRight: SPACE.xs },
  // The fact with the longer value gets the wider cell.
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '42%', paddingRight: SPACE.md },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
}));
