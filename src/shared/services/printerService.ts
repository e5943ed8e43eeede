/** Reads printers into the printer store. */
import { apiClient } from '../api/apiClient';
import { toApiError } from '../api/apiError';
import type { PrinterDetail, PrinterList } from '../api/types';
import {
  mergePrinterDetail,
  removePrinter,
  usePrinterStore,
} from '../store/printerStore';
import { mergeList } from '../store/versionedTable';

export async function fetchPrinters(): Promise<void> {
  const expectedRows = Object.values(usePrinterStore.getState().rowsById);
  const { data } = await apiClient.get<PrinterList>('/printers');
  usePrinterStore.setState(table => mergeList(table, expectedRows, data.items));
}

/** Resolves to null, and removes the stored row, if the printer was deleted. */
export async function fetchPrinter(
  printerId: string,
): Promise<PrinterDetail | null> {
  try {
    const { data } = await apiClient.get<PrinterDetail>(
      `/printers/${printerId}`,
    );
    mergePrinterDetail(data);
    return data;
  } catch (error) {
    if (toApiError(error).code !== 'not_found') {
      throw error;
    }
    removePrinter(printerId);
    return null;
  }
}
