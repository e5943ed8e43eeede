import { keyBy, range } from 'es-toolkit';

import { createRowSorter } from '../../../src/shared/store/rowSorter';

type Row = { id: string; rank: number };

const first = { id: 'a', rank: 10 };
const second = { id: 'b', rank: 20 };

function compareRanks(left: Row, right: Row) {
  return left.rank - right.rank;
}

function indexById(rows: Row[]) {
  return keyBy(rows, row => row.id);
}

it.each([
  ['no change', [second, first], [10, 20]],
  ['an added row', [second, first, { id: 'c', rank: 15 }], [10, 15, 20]],
  ['a changed row', [second, { ...first, rank: 30 }], [20, 30]],
  ['a removed row', [second], [20]],
])('keeps the rows in order after %s', (_description, rows, expectedRanks) => {
  const sortRows = createRowSorter(compareRanks);
  sortRows(indexById([second, first]));

  expect(sortRows(indexById(rows)).map(row => row.rank)).toEqual(expectedRanks);
});

it('returns the same array for the same rowsById', () => {
  const sortRows = createRowSorter(compareRanks);
  const rowsById = indexById([first]);

  expect(sortRows(rowsById)).toBe(sortRows(rowsById));
});

it('positions one changed row among 1,000 with at most 10 comparisons', () => {
  const compare = jest.fn(compareRanks);
  const sortRows = createRowSorter(compare);
  const rows = range(1_000).map(rank => ({ id: `row-${rank}`, rank }));
  sortRows(indexById(rows));
  compare.mockClear();

  sortRows(indexById([...rows, { id: 'row-1', rank: 700 }]));

  expect(compare.mock.calls.length).toBeLessThanOrEqual(10);
});
