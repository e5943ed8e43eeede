/** Loading, refreshing, failing and live updating of a task list. */
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createTeam,
  launchApp,
  openTab,
  pressButton,
  proxy,
  renderApp,
} from '../../support';

async function createAssignedTask() {
  const team = await createTeam();
  await team.organization.createTask({
    title: 'Replace fuser',
    assignee: team.technician,
  });
  return team;
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

it('shows a skeleton and no counts before the first load', async () => {
  const { technician } = await createAssignedTask();
  proxy.holdRequests('GET /tasks');

  await launchApp(technician);

  expect(await screen.findByLabelText('Active: –')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('loads the tasks on Retry after the first load failed', async () => {
  const { technician } = await createAssignedTask();
  const restoreRequests = proxy.failRequests('GET /tasks', 500, 'unexpected');
  await launchApp(technician);
  await screen.findByText('Could not load tasks');
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});

it('fetches a missed task on pull-to-refresh', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  proxy.socket.withholdEvents();
  await organization.createTask({
    title: 'Replace fuser',
    assignee: technician,
  });

  pullToRefresh();

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});

it('keeps the rows when a refresh fails', async () => {
  const { technician } = await createAssignedTask();
  await renderApp(technician);
  proxy.failRequests('GET /tasks', 500, 'unexpected');

  pullToRefresh();

  expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
  expect(screen.getByText('Replace fuser')).toBeOnTheScreen();
});

it.each(['My Tasks', 'Available', 'Team'])(
  're-renders only the changed row of %s after an event',
  async tabName => {
    const { organization, admin, lead } = await createTeam();
    const assignee = tabName === 'My Tasks' ? lead : undefined;
    await organization.createTask({ title: 'Clean rollers', assignee });
    const task = await organization.createTask({
      title: 'Replace fuser',
      assignee,
    });
    // A new minute re-renders every row's due time.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await renderApp(lead);
    await openTab(tabName);
    // A render creates new props objects, so their identity detects one.
    const propsBeforeEvent = (await screen.findByText('Clean rollers')).props;

    await admin.performTaskAction(task, 'priority', { priority: 'high' });

    await screen.findByText('High');
    clock.mockRestore();
    expect(screen.getByText('Clean rollers').props).toBe(propsBeforeEvent);
  },
);
