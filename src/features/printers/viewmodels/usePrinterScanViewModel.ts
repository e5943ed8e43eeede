/** Looks a scanned serial up in the printer store, which works offline too. */
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSheet } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePrinterStore } from '../../../shared/store/printerStore';

type ScanHandlers = {
  onOpenPrinter: (printerId: string) => void;
  onSearch: (query: string) => void;
};

export function usePrinterScanViewModel({
  onOpenPrinter,
  onSearch,
}: ScanHandlers) {
  const scanner = useSheet();
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  function handleScan(serial: string): void {
    const printer = Object.values(usePrinterStore.getState().rowsById).find(
      row => row.serial.toLowerCase() === serial.toLowerCase(),
    );
    if (printer) {
      scanner.close();
      onOpenPrinter(printer.id);
    } else {
      setUnknownCode(serial);
      AccessibilityInfo.announceForAccessibility(
        t('printers.unknownCode.title'),
      );
    }
  }

  return {
    isScannerVisible: scanner.isVisible,
    unknownCode,
    handleScan,
    closeScanner: scanner.close,
    openScanner: () => {
      setUnknownCode(null);
      scanner.open();
    },
    searchForCode: (code: string) => {
      scanner.close();
      onSearch(code);
    },
  };
}
