/** Drives the AppState mock of React Native's Jest preset. */
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

export function resetAppState(): void {
  listeners.clear();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });
}

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => listeners.forEach(listener => listener(status)));
}
