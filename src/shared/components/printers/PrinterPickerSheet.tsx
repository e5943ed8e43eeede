/** A searchable sheet of the organization's printers, from the printer store. */
import { useMemo } from 'react';

import type { PrinterSummary } from '../../api/types';
import { t } from '../../i18n';
import { usePrinterStore } from '../../store/printerStore';
import { formatPrinterLocation, searchPrinters } from '../../utils/printers';
import { compareNames } from '../../utils/text';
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
  const printersById = usePrinterStore(state => state.rowsById);
  const printers = useMemo(
    () =>
      // A hidden sheet skips the sort, which every printer event would repeat.
      (isVisible ? Object.values(printersById) : [])
        .filter(printer => includesRetired || printer.status !== 'retired')
        .sort((first, second) => compareNames(first.name, second.name)),
    [isVisible, printersById, includesRetired],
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
