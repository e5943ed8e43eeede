/** The task's printer: where it is, how to get at it, and its supply levels. */
import { StyleSheet, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  IconTile,
  InsetNote,
  ListRow,
  PrinterTile,
  RowGroup,
  SupplyLevels,
  SurfaceCard,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePrinter } from '../../../shared/store/printerStore';
import { CARD_GAP, CARD_PADDING } from '../../../shared/theme';
import { formatPrinterLocation } from '../../../shared/utils/printers';
import { isTaskClosed } from '../../../shared/utils/tasks';
import { joinDetails } from '../../../shared/utils/text';

type Props = { task: TaskSummary; onOpen: (printerId: string) => void };

export function TaskPrinterCard({ task, onOpen }: Props) {
  const printer = usePrinter(task.printerId);
  if (printer === undefined) {
    // Only a closed task can have a deleted printer; otherwise it is loading.
    return (
      <RowGroup>
        <ListRow
          title={task.printerName}
          subtitle={isTaskClosed(task) ? t('taskDetail.printer.deleted') : null}
          leading={<IconTile icon="printer-outline" tone="neutral" />}
        />
      </RowGroup>
    );
  }
  const { status, kiosk } = printer;
  const subtitle = joinDetails(
    (status === 'offline' || status === 'retired') &&
      t(`enums.printerStatus.${status}`),
    formatPrinterLocation(printer),
  );
  return (
    <SurfaceCard
      accessibilityLabel={joinDetails(
        t('taskDetail.printer.open', { name: printer.name }),
        subtitle,
        kiosk?.notes,
      )}
      onPress={() => onOpen(printer.id)}
      style={styles.card}
    >
      <ListRow
        hasChevron
        title={printer.name}
        subtitle={subtitle}
        leading={<PrinterTile status={status} />}
      />
      <View style={styles.body}>
        {kiosk?.notes ? <InsetNote text={kiosk.notes} /> : null}
        <SupplyLevels printer={printer} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  body: { gap: CARD_GAP, paddingHorizontal: CARD_PADDING },
});
