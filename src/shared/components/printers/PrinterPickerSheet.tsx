/** A searchable sheet of the organization's printers, from the printer store. */
import { useMemo } from 'react';

import type { PrinterSummary } from '../../api/types';
import { useSortedPrinters } from '../../hooks/useSortedRows';
import { t } from '../../i18n';
import { formatPrinterLocation, searchPrinters } from '../../utils/printers';
import { SelectionMark } from '../indicators/SelectionMark';
import { ListRow } from '../lists/ListRow';
import { PickerSheet } from '../sheets/PickerSheet';
import { PrinterTile } from './PrinterTile';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  selectedId: string | null;
  onSelect: (printer: PrinterSummary) => void;
  includesRetired?: boolean;
};

export function PrinterPickerSheet({
  isVisible,
  onClose,
  selectedId,
  onSelect,
  includesRetired = false,
}: Props) {
  const sortedPrinters = useSortedPrinters();
  const printers = useMemo(
    () =>
      sortedPrinters.filter(
        printer => includesRetired || printer.status !== 'retired',
      ),
    [sortedPrinters, includesRetired],
  );

  return (
    <PickerSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('common.printerPicker.title')}
      searchPlaceholder={t('common.printerPicker.search')}
      emptyMessage={t('common.printerPicker.empty')}
      items={printers}
      searchItems={searchPrinters}
      renderRow={printer => (
        <ListRow
          role="radio"
          title={printer.name}
          subtitle={formatPrinterLocation(printer)}
          maxTitleLines={2}
          maxSubtitleLines={2}
          isChecked={printer.id === selectedId}
          leading={<PrinterTile status={printer.status} />}
          trailing={<SelectionMark isChecked={printer.id === selectedId} />}
          onPress={() => {
            onSelect(printer);
            onClose();
          }}
        />
      )}
    />
  );
}
