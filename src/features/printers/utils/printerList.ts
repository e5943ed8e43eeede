/** Groups and counts the rows of the Printers tab. */
import { compact, groupBy } from 'es-toolkit';

import type { PrinterStatus, PrinterSummary } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';

export type PrinterSection = {
  key: 'attention' | 'ok' | 'retired';
  title: string;
  data: PrinterSummary[];
};

const SECTION_KEYS: Record<PrinterStatus, PrinterSection['key']> = {
  attention: 'attention',
  offline: 'attention',
  ok: 'ok',
  retired: 'retired',
};

/** Returns the non-empty sections. Printers with more open issues come first. */
export function groupPrinters(
  sortedPrinters: readonly PrinterSummary[],
): PrinterSection[] {
  const {
    attention = [],
    ok = [],
    retired = [],
  } = groupBy(sortedPrinters, printer => SECTION_KEYS[printer.status]);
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
