/** The header's content: name, status, model, serial and last service. */
import { StyleSheet, View } from 'react-native';

import type { PrinterSummary } from '../../../shared/api/types';
import {
  FactsPanel,
  PrinterStatusTag,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { formatDate } from '../../../shared/utils/time';

type Props = { printer: PrinterSummary };

export function PrinterHeading({ printer }: Props) {
  return (
    <>
      <View>
        <View style={styles.nameRow}>
          <ThemedText role="heading" variant="detailTitle" style={styles.name}>
            {printer.name}
          </ThemedText>
          <PrinterStatusTag status={printer.status} />
        </View>
        <ThemedText variant="caption" color="secondaryText">
          {printer.model}
        </ThemedText>
      </View>
      <FactsPanel
        facts={[
          { label: t('printerDetail.serial'), value: printer.serial },
          {
            label: t('printerDetail.lastServiced'),
            value: printer.lastServicedAt
              ? formatDate(printer.lastServicedAt)
              : t('printerDetail.neverServiced'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A name that needs the full width moves the status tag above itself.
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  name: { maxWidth: '100%' },
});
