/** Creates, changes and deletes printers, and keeps the printer store current. */
import { apiClient } from '../../../shared/api/apiClient';
import type {
  PrinterCreate,
  PrinterSummary,
  PrinterUpdate,
} from '../../../shared/api/types';
import {
  mergePrinter,
  removePrinter,
} from '../../../shared/store/printerStore';
import { deleteResource } from './deleteResource';
import { reportMissingKiosk } from './kioskService';

export async function createPrinter(printer: PrinterCreate): Promise<void> {
  const { data } = await reportMissingKiosk(
    printer.kioskId,
    apiClient.post<PrinterSummary>('/admin/printers', printer),
  );
  mergePrinter(data);
}

export async function updatePrinter(
  printerId: string,
  update: PrinterUpdate,
): Promise<void> {
  const { data } = await reportMissingKiosk(
    update.kioskId,
    apiClient.patch<PrinterSummary>(`/admin/printers/${printerId}`, update),
  );
  mergePrinter(data);
}

export async function deletePrinter(printerId: string): Promise<void> {
  await deleteResource(`/admin/printers/${printerId}`);
  removePrinter(printerId);
}
