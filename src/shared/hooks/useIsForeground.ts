/** Whether the app is in the foreground. */
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS reports `inactive` under a system dialog, where the app is still visible.
function getIsForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
