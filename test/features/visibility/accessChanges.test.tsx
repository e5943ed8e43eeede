import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  openTab,
  pressButton,
  proxy,
  renderApp,
  setAppState,
  stopApp,
} from '../../support';

function expectTabRemoval(name: RegExp) {
  return waitFor(() =>
    expect(screen.queryByRole('tab', { name })).not.toBeOnTheScreen(),
  );
}

it('adds the Team tab to an open app when the user becomes a lead', async () => {
  const { admin, technician } = await createTeam();
  await renderApp(technician);

  await admin.api.patch(`/admin/users/${technician.id}`, { role: 'lead' });

  expect(await screen.findByRole('tab', { name: 'Team' })).toBeOnTheScreen();
});

it('tells the user their new role', async () => {
  const { admin, lead } = await createTeam();
  await renderApp(lead);

  await admin.api.patch(`/admin/users/${lead.id}`, { role: 'technician' });

  expect(
    await screen.findByText('Your role is now Technician'),
  ).toBeOnTheScreen();
});

it('leaves the Available tab for My Tasks when self-claim is disabled', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  await openTab('Available');

  await organization.updateSettings({ selfClaim: false });

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('lists open tasks again when self-claim is enabled again', async () => {
  const { organization, technician } = await createTeam({ features: [] });
  await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);
  await organization.updateSettings({ selfClaim: false });
  await expectTabRemoval(/^Available/);

  await organization.updateSettings({ selfClaim: true });
  await openTab('Available');

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});

it('closes Admin when the user stops being an admin', async () => {
  const { organization, admin } = await createTeam();
  const secondAdmin = await organization.createUser({ role: 'admin' });
  await renderApp(secondAdmin);
  await pressButton('Settings');
  await pressButton('Admin');
  await screen.findByText('Task rules');

  await admin.api.patch(`/admin/users/${secondAdmin.id}`, { role: 'lead' });

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Task rules')).not.toBeOnTheScreen();
});

it('removes other users’ tasks from the cache when a lead is demoted', async () => {
  const { organization, admin, lead, technician } = await createTeam({
    features: [],
  });
  const { printerId } = await organization.createTask({
    title: 'Own task',
    assignee: lead,
  });
  await organization.createTask({
    title: 'Other task',
    assignee: technician,
    printerId,
  });
  await renderApp(lead);

  await admin.api.patch(`/admin/users/${lead.id}`, { role: 'technician' });
  await expectTabRemoval(/^Team/);
  await stopApp();

  const cache = JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
  expect(cache).toContain('Own task');
  expect(cache).not.toContain('Other task');
});

it('refetches the profile after a forbidden response', async () => {
  const { organization, technician } = await createTeam();
  await organization.createTask();
  await renderApp(technician);
  await openTab('Available');
  proxy.socket.withholdEvents();
  await organization.updateSettings({ selfClaim: false });

  await pressButton(/^Take/);

  await expectTabRemoval(/^Available/);
});

it('refetches the profile on returning to the foreground', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  setAppState('background');
  await organization.updateSettings({ selfClaim: false });

  setAppState('active');

  await expectTabRemoval(/^Available/);
});
