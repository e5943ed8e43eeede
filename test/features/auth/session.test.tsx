import { screen } from '@testing-library/react-native';

import { signOut } from '../../../src/features/auth';
import { apiClient } from '../../../src/shared/api/apiClient';
import { toApiError } from '../../../src/shared/api/apiError';
import { getTokens, saveTokens } from '../../../src/shared/api/tokenStorage';
import { synchronize } from '../../../src/shared/services/syncService';
import {
  createTeam,
  proxy,
  renderApp,
  restartApp,
  waitForSynchronization,
} from '../../support';

function invalidateAccessToken() {
  return saveTokens({
    accessToken: 'invalid',
    refreshToken: getTokens()?.refreshToken ?? '',
  });
}

it('refreshes a rejected access token silently', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);
  await invalidateAccessToken();

  await restartApp();
  await waitForSynchronization();

  expect(proxy.countRequests('POST /auth/refresh')).toBe(1);
});

it('fetches the lists once at a launch with an expired access token', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);
  await invalidateAccessToken();
  const previousCount = proxy.countRequests('GET /printers');

  await restartApp();
  await waitForSynchronization();
  await synchronize();

  // The explicit run follows every run that the launch has started.
  expect(proxy.countRequests('GET /printers')).toBe(previousCount + 2);
});

it('shares one refresh between concurrent requests', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);
  await invalidateAccessToken();

  await Promise.all(Array.from({ length: 5 }, () => apiClient.get('/me')));

  expect(proxy.countRequests('POST /auth/refresh')).toBe(1);
});

it('stays signed in when a refresh response is lost', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);
  await invalidateAccessToken();
  proxy.dropNextResponse('POST /auth/refresh');

  await restartApp();
  await waitForSynchronization();

  expect(proxy.countRequests('POST /auth/refresh')).toBe(2);
});

it('cancels a request whose refresh fails after sign-out', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);
  await invalidateAccessToken();
  proxy.holdRequests('POST /auth/refresh');
  const result = apiClient.post('/notifications/read-all').catch(toApiError);
  await proxy.waitForRequest('POST /auth/refresh');

  await signOut();
  proxy.setReachable(false);

  expect(await result).toMatchObject({ code: 'cancelled' });
});

it('returns to Sign-in when the refresh is rejected', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);

  await technician.revokeSessions();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('shows the not-authorized screen at once when the user is disabled', async () => {
  const { admin, technician } = await createTeam();
  await renderApp(technician);

  await admin.api.patch(`/admin/users/${technician.id}`, { active: false });

  expect(
    await screen.findByText('Your account is not authorized for this app'),
  ).toBeOnTheScreen();
});
