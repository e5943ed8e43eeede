/** Task rules and feature toggles on the Admin screen. */
import { screen, waitFor } from '@testing-library/react-native';

import { usePendingSettingsStore } from '../../../src/features/admin/services/settingsService';
import type {
  OrganizationSettings,
  SettingsUpdate,
} from '../../../src/shared/api/types';
import {
  createOrganization,
  disconnectNetwork,
  pressButton,
  pressControl,
  proxy,
  waitForSynchronization,
} from '../../support';
import { openAdmin } from '../../support/admin';

const SAVE_ROUTE = 'PATCH /admin/settings';
const RAISE_LIMIT = 'Raise the active task limit';
const LOWER_LIMIT = 'Lower the active task limit';

async function openSettings(initialSettings: SettingsUpdate = {}) {
  const { admin } = await createOrganization(initialSettings);
  await openAdmin(admin);
  return async function fetchSettings() {
    return (await admin.api.get<OrganizationSettings>('/admin/settings')).data;
  };
}

it('turns self-claim off', async () => {
  const fetchSettings = await openSettings();

  await pressControl('switch', 'Technicians can take tasks');

  await waitFor(async () =>
    expect(await fetchSettings()).toMatchObject({ selfClaim: false }),
  );
});

it.each([
  ['Team visibility', 'team_visibility'],
  ['Issue reporting', 'issue_reporting'],
  ['Photos', 'photos'],
  ['Scanner', 'scanner'],
  ['Email alerts', 'email_alerts'],
])('turns %s on', async (label, feature) => {
  const fetchSettings = await openSettings({ features: [] });

  await pressControl('switch', label);

  await waitFor(async () =>
    expect(await fetchSettings()).toMatchObject({ features: [feature] }),
  );
});

it.each([
  [LOWER_LIMIT, 2, 1],
  [RAISE_LIMIT, 49, 50],
])('disables "%s" at its bound', async (name, maxActivePerTech, bound) => {
  await openSettings({ maxActivePerTech });

  await pressButton(name);

  expect(
    screen.getByLabelText(`Active task limit: ${bound}`),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('sends every change made during a save in one later request', async () => {
  const fetchSettings = await openSettings({ features: [] });
  const release = proxy.holdRequests(SAVE_ROUTE);
  await pressControl('switch', 'Photos');
  await pressButton(RAISE_LIMIT);
  await pressButton(RAISE_LIMIT);
  await pressControl('switch', 'Scanner');
  await pressControl('switch', 'Photos');

  release();

  await waitFor(async () =>
    expect(await fetchSettings()).toEqual({
      selfClaim: true,
      maxActivePerTech: 7,
      features: ['scanner'],
    }),
  );
  expect(proxy.countRequests(SAVE_ROUTE)).toBe(2);
});

it('finishes saving after the admin leaves the screen', async () => {
  const fetchSettings = await openSettings();
  const release = proxy.holdRequests(SAVE_ROUTE);
  await pressButton(LOWER_LIMIT);
  await pressButton(LOWER_LIMIT);
  await pressButton('Back');

  release();

  await waitFor(async () =>
    expect(await fetchSettings()).toMatchObject({ maxActivePerTech: 3 }),
  );
});

it('ignores a profile response that predates the last save', async () => {
  await openSettings();
  const release = proxy.holdResponses('GET /me');
  const profileRequestCount = proxy.countRequests('GET /me');
  await pressButton(RAISE_LIMIT);
  await proxy.waitForRequest('GET /me', profileRequestCount + 1);
  await waitFor(() =>
    expect(usePendingSettingsStore.getState().changes).toBeNull(),
  );
  proxy.socket.withholdEvents();
  await pressButton(RAISE_LIMIT);
  await waitFor(() =>
    expect(usePendingSettingsStore.getState().changes).toBeNull(),
  );

  release();
  await waitForSynchronization();

  expect(screen.getByLabelText('Active task limit: 7')).toBeOnTheScreen();
});

it('reports a failed save and reverts the controls', async () => {
  await openSettings();
  proxy.failRequests(SAVE_ROUTE, 429, 'rate_limited');

  await pressControl('switch', 'Photos');

  expect(
    await screen.findByText('Could not save this setting'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Photos' })).toBeChecked();
});

it('disables the controls while offline, and says why', async () => {
  await openSettings();

  disconnectNetwork();

  expect(await screen.findByText('Connect to make changes')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Photos' })).toBeDisabled();
  expect(screen.getByRole('button', { name: RAISE_LIMIT })).toBeDisabled();
});
