/** Search as people type it. */
import { createSearchFilter } from '../../../src/shared/utils/search';

const PRINTERS = [
  { name: 'Library Mono 1', serial: 'AB-200', location: 'Café Müller' },
  { name: 'Library Mono 2', serial: 'AB-100', location: 'Dean’s office' },
  { name: 'Gym Color (A3)', serial: 'CD-300', location: null },
];

type Printer = (typeof PRINTERS)[number];

const getFields = ({ name, serial, location }: Printer) => [
  name,
  serial,
  location,
];

it.each([
  ['  ', ['AB-200', 'AB-100', 'CD-300']],
  [' LIBRARY  mono ', ['AB-200', 'AB-100']],
  ['cafe muller', ['AB-200']],
  ['gým', ['CD-300']],
  ['ab 100', ['AB-100']],
  ['mono2', ['AB-100']],
  ['library mono 1', ['AB-200']],
  ['office library', ['AB-100']],
  ["dean's", ['AB-100']],
  ['(a3', ['CD-300']],
  ['.*', []],
  ['null', []],
])('finds for "%s" the serials %j', (query, expectedSerials) => {
  const matches = createSearchFilter(getFields)(PRINTERS, query);

  expect(matches.map(printer => printer.serial)).toEqual(expectedSerials);
});

it('normalizes each item once across keystrokes', () => {
  const getFieldsSpy = jest.fn(getFields);
  const searchPrinters = createSearchFilter<Printer>(getFieldsSpy);

  searchPrinters(PRINTERS, 'l');
  searchPrinters(PRINTERS, 'li');

  expect(getFieldsSpy).toHaveBeenCalledTimes(PRINTERS.length);
});
