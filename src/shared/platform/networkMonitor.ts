/** Reports whether the device has a network connection. */
export interface NetworkMonitor {
  /**
   * Calls `listener` with the current value and after each change. Returns the
   * unsubscribe function.
   */
  subscribe(listener: (hasNetwork: boolean) => void): () => void;
}
