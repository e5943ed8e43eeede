/** Keeps a store's rows in order without sorting all of them after each event. */
type Comparator<Row> = (first: Row, second: Row) => number;

/** Returns the index after the last row that does not follow `row` (binary search). */
function findInsertionIndex<Row>(
  sortedRows: Row[],
  row: Row,
  compare: Comparator<Row>,
): number {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleRow = sortedRows[middleIndex];
    if (middleRow && compare(middleRow, row) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Returns a memoized function that lists rows in the order of `compare`. Rows
 * are immutable, so it positions only those whose identity changed.
 */
export function createRowSorter<Row extends { id: string }>(
  compare: Comparator<Row>,
): (rowsById: Record<string, Row>) => Row[] {
  let previousRowsById: Record<string, Row> = {};
  let sortedRows: Row[] = [];

  return function sortRows(rowsById) {
    if (rowsById !== previousRowsById) {
      const changedRows = Object.values(rowsById).filter(
        row => previousRowsById[row.id] !== row,
      );
      sortedRows = sortedRows.filter(row => rowsById[row.id] === row);
      for (const row of changedRows.sort(compare)) {
        sortedRows.splice(findInsertionIndex(sortedRows, row, compare), 0, row);
      }
      previousRowsById = rowsById;
    }
    return sortedRows;
  };
}
