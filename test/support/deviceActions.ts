/** What a user does with the phone outside the app's own controls. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { device } from './device';
import { proxy } from './server';

function setHasNetwork(hasNetwork: boolean): void {
  proxy.setReachable(hasNetwork);
  act(() => device.networkMonitor.setHasNetwork(hasNetwork));
}

export function disconnectNetwork(): void {
  setHasNetwork(false);
}

export function reconnectNetwork(): void {
  setHasNetwork(true);
}

export async function pickDate(value: Date): Promise<void> {
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', value);
}

export async function scanCode(value: string): Promise<void> {
  await waitFor(() =>
    expect(screen.getByTestId('scanner-view')).toHaveProp('isActive', true),
  );
  fireEvent(screen.getByTestId('scanner-view'), 'scan', value);
}
