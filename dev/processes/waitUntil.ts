import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Generous, because a wait only lasts this long when it fails. */
export const WAIT_TIMEOUT_MS = 20_000;

/** Polls `isMet`, and rejects with `description` after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<void> {
  const timeout = AbortSignal.timeout(timeoutMs);
  while (!(await isMet())) {
    if (timeout.aborted) {
      throw new Error(`timeout after ${timeoutMs} ms: expected ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
