import { ApiError } from './apiError';

/**
 * Lets an operation finish without a caller that waits for it. A failed request
 * needs no report, since `apiClient` has updated the connection and session
 * state and the next synchronization repeats the read. Other errors are logged.
 */
export function runInBackground(operation: Promise<unknown>): void {
  operation.catch((error: unknown) => {
    if (!(error instanceof ApiError)) {
      console.error('background operation failed', error);
    }
  });
}
