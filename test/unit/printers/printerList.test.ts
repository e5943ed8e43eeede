import { groupPrinters } from '../../../src/features/printers/utils/printerList';
import type { PrinterSummary } from '../../../src/shared/api/types';

function buildPrinter(
  name: string,
  fields: Partial<PrinterSummary> = {},
): PrinterSummary {
  return {
    id: name,
    version: 1,
    name,
    model: 'HP LaserJet M611',
    serial: name,
    status: 'ok',
    tonerPct: null,
    paperPct: null,
    lastServicedAt: null,
    kioskId: null,
    kiosk: null,
    openIssueCount: 0,
    ...fields,
  };
}

const getNames = (printers: PrinterSummary[]) =>
  printers.map(printer => printer.name);

describe('groupPrinters', () => {
  it('lists the most open issues first and retired printers last', () => {
    const sections = groupPrinters([
      buildPrinter('Arts', { status: 'retired', openIssueCount: 1 }),
      buildPrinter('Gym'),
      buildPrinter('Law', { status: 'offline', openIssueCount: 1 }),
      buildPrinter('Union', { status: 'attention', openIssueCount: 2 }),
    ]);

    expect(sections.map(({ title, data }) => [title, getNames(data)])).toEqual([
      ['Needs attention', ['Union', 'Law']],
      ['Other printers', ['Gym']],
      ['Retired', ['Arts']],
    ]);
  });
});
