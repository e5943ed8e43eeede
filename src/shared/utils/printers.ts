/** Printer search and location text. */
import type { PrinterSummary } from '../api/types';
import { t } from '../i18n';
import { createSearchFilter } from './search';

export const searchPrinters = createSearchFilter<PrinterSummary>(printer => [
  printer.name,
  printer.serial,
  printer.kiosk?.name,
  printer.kiosk?.location,
]);

export function formatPrinterLocation(printer: PrinterSummary): string {
  return printer.kiosk?.location ?? t('common.noKiosk');
}
