import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  getTokens,
  TOKENS_STORAGE_KEY,
} from '../../../src/shared/api/tokenStorage';
import {
  createTeam,
  device,
  disconnectNetwork,
  pressButton,
  proxy,
  renderApp,
} from '../../support';

async function pressSignOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign in with your organization');
}

beforeEach(async () => {
  const { organization, technician } = await createTeam();
  await organization.createTask({
    title: 'Replace fuser',
    assignee: technician,
  });
  await renderApp(technician);
});

it('ends the session on the server', async () => {
  const headers = { authorization: `Bearer ${getTokens()?.accessToken}` };

  await pressSignOut();

  await waitFor(async () =>
    expect((await fetch(`${proxy.url}/me`, { headers })).status).toBe(401),
  );
});

it('erases the cached profile, tasks and printers', async () => {
  await pressSignOut();

  await waitFor(async () => {
    const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(
      /Tess Novak|Replace fuser|Library Mono 1/,
    );
  });
});

it('unregisters the push token', async () => {
  await pressSignOut();

  expect(device.pushGateway.calls).toContainEqual({
    method: 'unregister',
    token: device.pushGateway.token,
  });
});

it('removes the tokens while offline', async () => {
  disconnectNetwork();

  await pressSignOut();

  expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
});
