/** Steps that lead to the admin's screens, and reads of what they saved. */
import { screen } from '@testing-library/react-native';

import type { FixtureUser } from '../../dev/fixtures/fixtureUser';
import { renderApp } from './app';
import { pressButton } from './interactions';

/** Opens Admin without waiting for its counts. */
export async function openAdmin(admin: FixtureUser): Promise<void> {
  await renderApp(admin);
  await pressButton('Settings');
  await pressButton('Admin');
}

/** Opens the list with this title once its rows have loaded. */
export async function openAdminList(
  admin: FixtureUser,
  title: string,
): Promise<void> {
  await openAdmin(admin);
  await pressButton(new RegExp(`^${title}: \\d+$`));
}

export async function openAdminForm(
  admin: FixtureUser,
  listTitle: string,
  rowName: string,
): Promise<void> {
  await openAdminList(admin, listTitle);
  await pressButton(new RegExp(`^${rowName}`));
  await screen.findByText('Save changes');
}

export async function fetchAdminRows(
  admin: FixtureUser,
  resource: 'printers' | 'kiosks' | 'users' | 'intake-keys',
): Promise<unknown[]> {
  const { data } = await admin.api.get<{ items: unknown[] }>(
    `/admin/${resource}`,
  );
  return data.items;
}
