/** Available Tasks and its Take button. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  openTab,
  pressButton,
  proxy,
  renderApp,
} from '../../support';

const CLAIM_ROUTE = 'POST /tasks/:id/claim';

async function renderAvailableTasks() {
  const team = await createTeam();
  const task = await team.organization.createTask({
    title: 'Replace fuser',
    priority: 'high',
  });
  await team.organization.createTask({
    title: 'Clean rollers',
    priority: 'low',
  });
  await renderApp(team.technician);
  await openTab('Available');
  await screen.findByText('Replace fuser');
  return { ...team, task };
}

function getTakeButton(title = 'Replace fuser') {
  return screen.getByRole('button', { name: `Take ${title}` });
}

it('counts down the open tasks and the remaining capacity', async () => {
  await renderAvailableTasks();

  await pressButton('Take Replace fuser');

  expect(
    await screen.findByText('1 open · you can take 4 more'),
  ).toBeOnTheScreen();
});

it('opens the task from the toast after Take', async () => {
  const { task } = await renderAvailableTasks();
  await pressButton('Take Replace fuser');

  fireEvent.press(await screen.findByText('Added to My Tasks'));

  expect(await screen.findByText(`Task #${task.taskNumber}`)).toBeOnTheScreen();
});

it('sends one claim for a double tap', async () => {
  await renderAvailableTasks();

  fireEvent.press(getTakeButton(), { nativeEvent: {} });
  fireEvent.press(getTakeButton(), { nativeEvent: {} });

  await screen.findByText('Added to My Tasks');
  expect(proxy.countRequests(CLAIM_ROUTE)).toBe(1);
});

it('ignores a tap on a Take button that has just moved', async () => {
  const { lead, task } = await renderAvailableTasks();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await lead.performTaskAction(task, 'claim');
  await waitFor(() =>
    expect(screen.queryByText('Replace fuser')).not.toBeOnTheScreen(),
  );

  fireEvent.press(getTakeButton('Clean rollers'), { nativeEvent: {} });
  clock.mockRestore();

  expect(getTakeButton('Clean rollers')).not.toBeBusy();
});

it('removes a stale row after losing the claim', async () => {
  const { lead, task } = await renderAvailableTasks();
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'claim');

  await pressButton('Take Replace fuser');

  await screen.findByText('Already taken by another technician');
  expect(screen.queryByText('Replace fuser')).not.toBeOnTheScreen();
});

it('shows the changed task when its version is stale', async () => {
  const { lead, task } = await renderAvailableTasks();
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'priority', { priority: 'urgent' });

  await pressButton('Take Replace fuser');

  expect(
    await screen.findByText('This task changed; review and retry'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Urgent')).toBeOnTheScreen();
});

it('disables Take while offline and says why', async () => {
  await renderAvailableTasks();

  disconnectNetwork();

  expect(await screen.findByText('Connect to take a task')).toBeOnTheScreen();
  expect(getTakeButton()).toBeDisabled();
});
