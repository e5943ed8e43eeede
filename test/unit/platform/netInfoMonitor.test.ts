/** The NetInfo adapter, against the mock that the library ships. */
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoMonitor } from '../../../src/shared/platform/native/netInfoMonitor';
import { resetAppState, setAppState } from '../../support/appState';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>(
    '@react-native-community/netinfo/jest/netinfo-mock',
  ),
);

const API_URL = 'https://platen.example';

function collectReportedValues(isConnectedValues: (boolean | null)[]) {
  const reportedValues: boolean[] = [];
  createNetInfoMonitor(API_URL).subscribe(value => reportedValues.push(value));
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const isConnected of isConnectedValues) {
    // The adapter reads no other field of the state.
    emitState?.({ isConnected } as NetInfoState);
  }
  return reportedValues;
}

beforeEach(resetAppState);

it('checks reachability against the Platen server', () => {
  createNetInfoMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://platen.example/health',
      reachabilityMethod: 'GET',
    }),
  );
});

it('treats an unknown connection state as connected', () => {
  expect(collectReportedValues([null])).toEqual([true]);
});

it('reports each change of the connection once', () => {
  const reportedValues = collectReportedValues([false, true, true, false]);

  expect(reportedValues).toEqual([false, true, false]);
});

it('reads the connection state again on return to the foreground', () => {
  createNetInfoMonitor(API_URL).subscribe(jest.fn());

  setAppState('background');
  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
