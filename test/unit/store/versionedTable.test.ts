import {
  EMPTY_TABLE,
  mergeDetail,
  mergeList,
  mergeRows,
  removeRows,
} from '../../../src/shared/store/versionedTable';

const STORED_ROW = { id: 'a', version: 2, name: 'stored' };
const TABLE = mergeDetail(EMPTY_TABLE, STORED_ROW, 'stored detail');

it.each([
  [1, 'stored'],
  [2, 'received'],
  [3, 'received'],
])(
  'keeps the expected row when version %i is merged over version 2',
  (version, expectedName) => {
    const table = mergeRows(TABLE, [{ id: 'a', version, name: 'received' }]);

    expect(table.rowsById.a?.name).toBe(expectedName);
  },
);

it('keeps the identity of an unchanged row', () => {
  expect(mergeRows(TABLE, [{ ...STORED_ROW }]).rowsById.a).toBe(STORED_ROW);
});

it('ignores the detail of an older version', () => {
  const table = mergeDetail(
    TABLE,
    { ...STORED_ROW, version: 1 },
    'older detail',
  );

  expect(table.detailsById.a).toBe('stored detail');
});

it('removes the detail with its row', () => {
  expect(removeRows(TABLE, [STORED_ROW]).detailsById).toEqual({});
});

it('ignores the removal of an older version', () => {
  expect(removeRows(TABLE, [{ id: 'a', version: 1 }])).toEqual(TABLE);
});

it.each([
  [3, false],
  [4, true],
])(
  'restores version %i over a tombstone of version 3: %s',
  (version, isExpected) => {
    const removed = removeRows(TABLE, [{ id: 'a', version: 3 }]);

    const table = mergeRows(removed, [{ ...STORED_ROW, version }]);

    expect('a' in table.rowsById).toBe(isExpected);
  },
);

it('removes an expected row that a fetched list lacks', () => {
  expect(mergeList(TABLE, [STORED_ROW], []).rowsById).toEqual({});
});

it('keeps a row that an event added during the list request', () => {
  expect(mergeList(TABLE, [], []).rowsById.a).toBe(STORED_ROW);
});

it('keeps a row that an event changed during the list request', () => {
  expect(mergeList(TABLE, [{ ...STORED_ROW, version: 1 }], []).rowsById.a).toBe(
    STORED_ROW,
  );
});
