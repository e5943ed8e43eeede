import { useRef, useState } from 'react';

import { type ApiError, toApiError } from '../api/apiError';

type AsyncAction<Args extends unknown[]> = {
  /** Starts the action, unless it is already running. */
  run: (...args: Args) => void;
  isPending: boolean;
  error: ApiError | null;
  clearError: () => void;
};

/** Tracks a user-triggered async action. `onError` also receives each failure. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: ApiError) => void,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // State updates are batched, so only a ref stops a second tap in one frame.
  const isRunning = useRef(false);

  async function runAction(args: Args): Promise<void> {
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      const apiError = toApiError(cause);
      // A request is cancelled only when the session ends and its screens close.
      if (apiError.code !== 'cancelled') {
        setError(apiError);
        onError?.(apiError);
      }
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...args) => {
      if (!isRunning.current) {
        void runAction(args);
      }
    },
    isPending,
    error,
    clearError: () => setError(null),
  };
}
