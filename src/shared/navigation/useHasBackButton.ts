import { useSyncExternalStore } from 'react';

import { navigationRef } from './navigationRef';

function subscribeToState(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

/** Whether a stack screen is open above the tabs. Works outside a navigator. */
export function useHasBackButton(): boolean {
  return useSyncExternalStore(
    subscribeToState,
    () =>
      navigationRef.isReady() && (navigationRef.getRootState()?.index ?? 0) > 0,
  );
}
