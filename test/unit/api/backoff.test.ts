import { getBackoffDelay } from '../../../src/shared/api/backoff';

it.each([
  [0, 500, 1_000],
  [3, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('delays retry %i by %i to %i ms', (retryCount, minDelayMs, maxDelayMs) => {
  const delayMs = getBackoffDelay(retryCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
