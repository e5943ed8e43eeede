/** The stored printers by name, without a sort after every event. */
import { useMemo, useState } from 'react';

import type { PrinterSummary } from '../../../shared/api/types';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { createPrinterSorter } from '../utils/printerList';

export function useSortedPrinters(): PrinterSummary[] {
  const printersById = usePrinterStore(table => table.rowsById);
  const [sortPrinters] = useState(createPrinterSorter);
  return useMemo(
    () => sortPrinters(printersById),
    [printersById, sortPrinters],
  );
}
