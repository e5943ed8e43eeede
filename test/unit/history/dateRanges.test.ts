import {
  createDateRange,
  formatDateRange,
  listRangePresets,
  setRangeBound,
} from '../../../src/features/history/utils/dateRanges';

const NOW = new Date(2027, 2, 31, 9, 41).getTime();

it('counts the current day in the presets, and ends Last month with that month', () => {
  const presets = listRangePresets(NOW).map(({ name, range }) => [
    name,
    formatDateRange(range, NOW),
  ]);

  expect(Object.fromEntries(presets)).toEqual({
    today: 'Mar 31',
    yesterday: 'Mar 30',
    last7Days: 'Mar 25 – Mar 31',
    last30Days: 'Mar 2 – Mar 31',
    lastMonth: 'Feb 1 – Feb 28',
  });
});

it.each([
  ['firstDay', 6, 'Mar 6 – Mar 10'],
  ['lastDay', 12, 'Mar 4 – Mar 12'],
  ['firstDay', 12, 'Mar 12'],
  ['lastDay', 2, 'Mar 2'],
] as const)(
  'sets %s of Mar 4 – Mar 10 to day %i as %s',
  (bound, day, expected) => {
    const range = createDateRange('2027-03-04', '2027-03-10');

    const changedRange = setRangeBound(
      range,
      bound,
      new Date(2027, 2, day, 15),
    );

    expect(formatDateRange(changedRange, NOW)).toBe(expected);
  },
);
