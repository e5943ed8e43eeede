/**
 * The merge rule for responses and events: an older version is ignored, an
 * equal one replaces, and a removal leaves a tombstone.
 */
import { isEqual } from 'es-toolkit';

export type VersionedRow = { id: string; version: number };

export type VersionedTable<Row extends VersionedRow, Detail> = {
  rowsById: Record<string, Row>;
  /** The last fetched detail of a row. It can be older than the row. */
  detailsById: Record<string, Detail>;
  /** For each removed row, the highest version that must not be restored. */
  tombstones: Record<string, number>;
};

export const EMPTY_TABLE = { rowsById: {}, detailsById: {}, tombstones: {} };

function isOutdated(
  table: VersionedTable<VersionedRow, unknown>,
  { id, version }: VersionedRow,
): boolean {
  return (
    version < (table.rowsById[id]?.version ?? -1) ||
    version <= (table.tombstones[id] ?? -1)
  );
}

export function mergeRows<Row extends VersionedRow, Detail>(
  table: VersionedTable<Row, Detail>,
  rows: Row[],
): VersionedTable<Row, Detail> {
  const nextTable = { ...table, rowsById: { ...table.rowsById } };
  for (const row of rows) {
    // An unchanged row keeps its identity, so its component does not render.
    if (
      !isOutdated(nextTable, row) &&
      !isEqual(nextTable.rowsById[row.id], row)
    ) {
      nextTable.rowsById[row.id] = row;
    }
  }
  return nextTable;
}

export function mergeDetail<Row extends VersionedRow, Detail>(
  table: VersionedTable<Row, Detail>,
  row: Row,
  detail: Detail,
): VersionedTable<Row, Detail> {
  if (isOutdated(table, row)) {
    return table;
  }
  return {
    ...mergeRows(table, [row]),
    detailsById: { ...table.detailsById, [row.id]: detail },
  };
}

export function removeRows<Row extends VersionedRow, Detail>(
  table: VersionedTable<Row, Detail>,
  removals: VersionedRow[],
): VersionedTable<Row, Detail> {
  const nextTable = {
    rowsById: { ...table.rowsById },
    detailsById: { ...table.detailsById },
    tombstones: { ...table.tombstones },
  };
  for (const removal of removals) {
    if (!isOutdated(nextTable, removal)) {
      delete nextTable.rowsById[removal.id];
      delete nextTable.detailsById[removal.id];
      nextTable.tombstones[removal.id] = removal.version;
    }
  }
  return nextTable;
}

/**
 * Merges a complete list. `expectedRows` is that list as it was stored when the
 * request started, so a row that an event added or changed meanwhile stays.
 */
export function mergeList<Row extends VersionedRow, Detail>(
  table: VersionedTable<Row, Detail>,
  expectedRows: Row[],
  fetchedRows: Row[],
): VersionedTable<Row, Detail> {
  const fetchedIds = new Set(fetchedRows.map(row => row.id));
  const missingRows = expectedRows.filter(row => !fetchedIds.has(row.id));
  return mergeRows(removeRows(table, missingRows), fetchedRows);
}
