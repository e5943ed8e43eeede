import { keyBy, range } from 'es-toolkit';

import {
  createPrinterSorter,
  groupPrinters,
} from '../../../src/features/printers/utils/printerList';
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

const indexById = (printers: PrinterSummary[]) =>
  keyBy(printers, printer => printer.id);
const getNames = (printers: PrinterSummary[]) =>
  printers.map(printer => printer.name);

describe('createPrinterSorter', () => {
  const [mono2, mono10] = [buildPrinter('Mono 2'), buildPrinter('Mono 10')];

  it.each([
    ['a new level', [mono10, { ...mono2, tonerPct: 5 }], ['Mono 2', 'Mono 10']],
    ['a rename', [mono2, { ...mono10, name: 'Arts' }], ['Arts', 'Mono 2']],
    ['a removal', [mono10], ['Mono 10']],
    ['a replacement', [mono10, buildPrinter('Gym')], ['Gym', 'Mono 10']],
  ])('returns the current rows by name after %s', (_change, rows, expected) => {
    const sortPrinters = createPrinterSorter();
    sortPrinters(indexById([mono10, mono2]));

    const sorted = sortPrinters(indexById(rows));

    expect(getNames(sorted)).toEqual(expected);
    expect(sorted).toEqual(expect.arrayContaining(rows));
  });

  it('compares no names when one of 5,000 printers reports a level', () => {
    const printers = range(5000).map(index => buildPrinter(`Mono ${index}`));
    const sortPrinters = createPrinterSorter();
    sortPrinters(indexById(printers));
    const collator: { compare: unknown } = Intl.Collator
      .prototype as Intl.Collator;
    const compareSpy = jest.spyOn(collator, 'compare', 'get');

    sortPrinters(indexById([...printers, { ...mono2, tonerPct: 5 }]));

    expect(compareSpy).not.toHaveBeenCalled();
  });
});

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
