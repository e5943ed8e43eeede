/** A printer's two list forms. Both are memoized, so an event renders one. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrinterSummary } from '../../../shared/api/types';
import {
  CountBadge,
  PressableArea,
  PrinterStatusTag,
  PrinterTile,
  SupplyLevels,
  SurfaceCard,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { CARD_PADDING, SPACE } from '../../../shared/theme';
import { formatPrinterLocation } from '../../../shared/utils/printers';
import { joinDetails } from '../../../shared/utils/text';

type Props = { printer: PrinterSummary; onOpen: (printerId: string) => void };

function describePrinter(printer: PrinterSummary): string {
  const count = printer.openIssueCount;
  return joinDetails(
    printer.name,
    formatPrinterLocation(printer),
    t(`enums.printerStatus.${printer.status}`),
    count > 0 && t('printers.openIssues', { count }),
  );
}

export const AttentionCard = memo(function AttentionCard({
  printer,
  onOpen,
}: Props) {
  const hasLevels = printer.tonerPct !== null || printer.paperPct !== null;
  return (
    <SurfaceCard
      accessibilityLabel={describePrinter(printer)}
      onPress={() => onOpen(printer.id)}
    >
      <View style={styles.summary}>
        <PrinterIdentity printer={printer} />
        <CountBadge size="large" count={printer.openIssueCount} />
      </View>
      {hasLevels && <SupplyLevels printer={printer} />}
    </SurfaceCard>
  );
});

export const PrinterRow = memo(function PrinterRow({ printer, onOpen }: Props) {
  return (
    <PressableArea
      aria-label={describePrinter(printer)}
      onPress={() => onOpen(printer.id)}
      style={[styles.summary, styles.row]}
    >
      <PrinterIdentity printer={printer} />
      <PrinterStatusTag status={printer.status} />
    </PressableArea>
  );
});

function PrinterIdentity({ printer }: Pick<Props, 'printer'>) {
  return (
    <>
      <PrinterTile status={printer.status} />
      <View style={styles.text}>
        <ThemedText variant="rowTitle" numberOfLines={2}>
          {printer.name}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(
            printer.status === 'offline' && t('enums.printerStatus.offline'),
            formatPrinterLocation(printer),
          )}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  text: { flex: 1 },
});
