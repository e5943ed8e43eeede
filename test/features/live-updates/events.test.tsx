import { screen, waitFor } from '@testing-library/react-native';

import { synchronize } from '../../../src/shared/services/syncService';
import { getTasks } from '../../../src/shared/store/taskStore';
import {
  createTeam,
  openTab,
  proxy,
  renderApp,
  setAppState,
} from '../../support';

it('removes an available task when another user takes it', async () => {
  const { organization, lead, technician } = await createTeam({ features: [] });
  const task = await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);
  await openTab('Available');
  await screen.findByText('Replace fuser');

  await lead.performTaskAction(task, 'claim');

  await waitFor(() =>
    expect(screen.queryByText('Replace fuser')).not.toBeOnTheScreen(),
  );
});

it('shows a renamed printer on its task rows', async () => {
  const { organization, admin, technician } = await createTeam();
  const { printerId } = await organization.createTask({ assignee: technician });
  await renderApp(technician);

  await admin.api.patch(`/admin/printers/${printerId}`, {
    name: 'Annex Color 4',
  });

  expect(await screen.findByText('Annex Color 4')).toBeOnTheScreen();
});

it('fetches the changes that it missed when the socket reconnects', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  proxy.socket.withholdEvents();
  await organization.createTask({
    title: 'Replace fuser',
    assignee: technician,
  });

  proxy.socket.disconnect();

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});

it('closes the socket in the background', async () => {
  const { technician } = await createTeam();
  await renderApp(technician);

  setAppState('background');

  await waitFor(() => expect(proxy.socket.isReady).toBe(false));
});

it('does not restore a removed task from a slow list response', async () => {
  const { organization, lead, technician } = await createTeam({ features: [] });
  const task = await organization.createTask();
  await renderApp(technician);
  const releaseResponses = proxy.holdResponses('GET /tasks?scope=available');
  const synchronization = synchronize();
  await proxy.waitForRequest('GET /tasks?scope=available', 2);
  await waitFor(() => expect(proxy.isIdle).toBe(true));
  await lead.performTaskAction(task, 'claim');
  await waitFor(() => expect(getTasks()).toEqual([]));

  releaseResponses();
  await synchronization;

  expect(getTasks()).toEqual([]);
});

it('resynchronizes after the server recovers from 503 responses', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  proxy.socket.withholdEvents();
  const restoreRequests = proxy.failRequests('GET /*');
  proxy.socket.disconnect();
  await screen.findByText('Offline, showing last update');
  await organization.createTask({
    title: 'Replace fuser',
    assignee: technician,
  });

  restoreRequests();

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});
