/** Groups and counts the rows of the Printers tab. */
import { compact } from 'es-toolkit';

import type { PrinterStatus, PrinterSummary } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';

export type PrinterSection = {
  key: 'attention' | 'ok' | 'retired';
  title: string;
  data: PrinterSummary[];
};

/** Returns the non-empty sections. Printers with more open issues come first. */
export function groupPrinters(
  sortedPrinters: readonly PrinterSummary[],
): PrinterSection[] {
  const filterByStatus = (...statuses: PrinterStatus[]) =>
    sortedPrinters.filter(printer => statuses.includes(printer.status));
  const attention = filterByStatus('attention', 'offline');
  const ok = filterByStatus('ok');
  const retired = filterByStatus('retired');
  attention.sort(
    (first, second) => second.openIssueCount - first.openIssueCount,
  );
  const okTitle = attention.length > 0 ? 'other' : 'inService';
  const sections: PrinterSection[] = [
    {
      key: 'attention',
      title: t('printers.sections.attention'),
      data: attention,
    },
    { key: 'ok', title: t(`printers.sections.${okTitle}`), data: ok },
    { key: 'retired', title: t('printers.sections.retired'), data: retired },
  ];
  return sections.filter(section => section.data.length > 0);
}

/** "24 printers at 11 kiosks" */
export function formatPrinterCount(printers: PrinterSummary[]): string {
  const kioskIds = new Set(compact(printers.map(printer => printer.kioskId)));
  const text = t('printers.printerCount', { count: printers.length });
  return kioskIds.size === 0
    ? text
    : t('printers.atKiosks', { printers: text, count: kioskIds.size });
}
