/** Detects rows that a live update has just moved under the user's finger. */
import { useCallback, useLayoutEffect, useRef } from 'react';

// Covers the row animation and a person's reaction time.
const SETTLE_DURATION_MS = 600;

type RowPosition = { index: number; movedAt: number };

/** Returns a stable function that tells whether a row has just moved. */
export function useRowMoveGuard(
  rows: readonly { id: string }[],
): (rowId: string) => boolean {
  const positionsById = useRef(new Map<string, RowPosition>());

  useLayoutEffect(() => {
    const previousPositions = positionsById.current;
    // The rows that fill an empty list displace no other row.
    const movedAt = previousPositions.size === 0 ? 0 : Date.now();
    positionsById.current = new Map(
      rows.map(({ id }, index) => {
        const position = previousPositions.get(id);
        return [id, position?.index === index ? position : { index, movedAt }];
      }),
    );
  }, [rows]);

  return useCallback(rowId => {
    const movedAt = positionsById.current.get(rowId)?.movedAt ?? 0;
    return Date.now() - movedAt < SETTLE_DURATION_MS;
  }, []);
}
