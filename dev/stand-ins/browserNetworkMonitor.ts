import type { NetworkMonitor } from '../../src/shared/platform/networkMonitor';

/** Follows the browser's online state, which its developer tools can switch. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
