/** Bounds caches, since Android reads at most about 2 MB from one entry. */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { keyBy, partition, takeWhile } from 'es-toolkit';

export const MAX_ROW_CACHE_BYTES = 1_500_000;
export const MAX_DETAIL_CACHE_BYTES = 400_000;

/**
 * Returns the records whose JSON fits in `maxBytes`. Preferred records are kept
 * first, then the most recently added ones.
 */
export function limitRecords<Value extends { id: string }>(
  recordsById: Record<string, Value>,
  maxBytes: number,
  isPreferred: (record: Value) => boolean,
): Record<string, Value> {
  const newestFirst = Object.values(recordsById).reverse();
  let byteCount = 0;
  const keptRecords = takeWhile(
    partition(newestFirst, isPreferred).flat(),
    record => {
      byteCount += utf8ToBytes(JSON.stringify([record.id, record])).length;
      return byteCount <= maxBytes;
    },
  );
  return keyBy(keptRecords.reverse(), record => record.id);
}
