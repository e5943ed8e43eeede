/** Initials, name order and joined details. */
import {
  compareNames,
  getInitials,
  joinDetails,
} from '../../../src/shared/utils/text';

it.each([
  ['Maya Ortiz', 'MO'],
  ['  maya  de la cruz ', 'MC'],
  ['Émile', 'É'],
  ['𠮷田 花', '𠮷花'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('orders numbers in names by value', () => {
  expect(['Mono 10', 'mono 2'].sort(compareNames)).toEqual([
    'mono 2',
    'Mono 10',
  ]);
});

it('leaves absent details out', () => {
  expect(joinDetails('Kiosk', null, false, '', '8:47 AM')).toBe(
    'Kiosk · 8:47 AM',
  );
});
