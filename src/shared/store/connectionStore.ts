/** Whether the device has a network and the server answers. */
import { create } from 'zustand';

type ConnectionState = { hasNetwork: boolean; isServerReachable: boolean };

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function setHasNetwork(hasNetwork: boolean): void {
  useConnectionStore.setState({ hasNetwork });
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}

function selectIsOffline(state: ConnectionState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function getIsOffline(): boolean {
  return selectIsOffline(useConnectionStore.getState());
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
