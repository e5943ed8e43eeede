import { screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  openTab,
  pressButton,
  proxy,
  renderApp,
  restartApp,
  waitForSynchronization,
} from '../../support';
import {
  createTeamWithHistory,
  getTaskTitles,
  readHistoryCache,
  renderHistory,
} from './historySteps';

const HISTORY_ROUTE = 'GET /tasks?scope=history';

it('lists closed tasks newest first under their day', async () => {
  const { organization, lead } = await createTeamWithHistory();
  await organization.createTask({
    title: 'Duplicate job',
    status: 'cancelled',
  });
  await organization.createTask({ title: 'Open job' });

  await renderHistory(lead);

  expect(getTaskTitles()).toEqual(['Duplicate job', 'Team job', 'Own job']);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('opens a task read-only with its resolution', async () => {
  const { lead } = await createTeamWithHistory();
  await renderHistory(lead);

  await pressButton(/^Own job/);

  await screen.findByRole('heading', { name: /^Task #/ });
  expect(screen.getByText('Cleaned the sensor.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /More actions|note/i }),
  ).toBeNull();
});

it('adds a task that closes while History is open, without a request', async () => {
  const { organization, lead } = await createTeamWithHistory();
  await renderHistory(lead);
  proxy.holdRequests(HISTORY_ROUTE);

  await organization.createTask({ title: 'New job', status: 'cancelled' });

  await waitFor(() =>
    expect(getTaskTitles()).toEqual(['New job', 'Team job', 'Own job']),
  );
});

it('keeps a task that closed after the server sent the first page', async () => {
  const { organization, admin, lead } = await createTeamWithHistory();
  const task = await organization.createTask({
    title: 'New job',
    assignee: lead,
  });
  const releaseResponses = proxy.holdResponses(HISTORY_ROUTE);
  await renderApp(lead);
  await proxy.waitForRequest(HISTORY_ROUTE);
  await waitForSynchronization();
  await admin.performTaskAction(task, 'cancel');
  await screen.findByText('No tasks assigned to you');

  releaseResponses();
  proxy.holdRequests(HISTORY_ROUTE);
  await openTab('History');

  await waitFor(() =>
    expect(getTaskTitles()).toEqual(['New job', 'Team job', 'Own job']),
  );
});

it('names a printer that was deleted', async () => {
  const { admin, technician, printer } = await createTeamWithHistory();
  await admin.api.delete(`/admin/printers/${printer.id}`);

  await renderHistory(technician);

  expect(screen.getByText(/· Gym Mono 1$/)).toBeOnTheScreen();
});

it('shows History after a start without a network, although it was never opened', async () => {
  const { technician } = await createTeamWithHistory();
  await renderApp(technician);
  await waitFor(async () =>
    expect(await readHistoryCache(technician)).toContain('Own job'),
  );

  disconnectNetwork();
  await restartApp();
  await openTab('History');

  expect(await screen.findByText('Own job')).toBeOnTheScreen();
  expect(screen.getByText('Offline, showing last update')).toBeOnTheScreen();
});

it('loads the tasks on Retry after a failed first load', async () => {
  const { technician } = await createTeamWithHistory();
  const removeFailure = proxy.failRequests(HISTORY_ROUTE, 429, 'rate_limited');
  await renderApp(technician);
  await openTab('History');
  await screen.findByText('Could not load history');

  removeFailure();
  await pressButton('Retry');

  expect(await screen.findByText('Own job')).toBeOnTheScreen();
});

it('leads from an empty own history to the tasks of everyone', async () => {
  const { organization, technician } = await createTeam();
  await organization.createTask({ title: 'Team job', status: 'cancelled' });
  await renderApp(technician);
  await openTab('History');

  await pressButton('See everyone’s tasks');

  expect(await screen.findByText('Team job')).toBeOnTheScreen();
});
