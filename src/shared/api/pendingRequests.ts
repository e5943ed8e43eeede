/** Aborts requests whose responses must not reach the stores. */
let readController = new AbortController();
let writeController = new AbortController();
const restartedSignals = new WeakSet<object>();

export function getAbortSignal(method: string | undefined): AbortSignal {
  return method === 'get' ? readController.signal : writeController.signal;
}

export function isRestartedSignal(signal: object | undefined): boolean {
  return signal !== undefined && restartedSignals.has(signal);
}

function abortPendingReads(): void {
  readController.abort();
  readController = new AbortController();
}

/** Sends pending reads again, so that they reflect the current permissions. */
export function restartPendingReads(): void {
  restartedSignals.add(readController.signal);
  abortPendingReads();
}

/** Rejects every pending request with the code `cancelled`. */
export function abortPendingRequests(): void {
  abortPendingReads();
  writeController.abort();
  writeController = new AbortController();
}
