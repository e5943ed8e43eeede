/** A technician's actions: Take, Start, Pause, Resume and Release. */
import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, proxy } from '../../support';
import { chooseMenuAction, renderTaskDetail } from '../../support/taskDetail';

it.each([
  ['Take', 'open', 'assigned', 'You took this task'],
  ['Start', 'assigned', 'in_progress', 'You started work'],
  ['Pause', 'in_progress', 'paused', 'You paused work'],
  ['Resume', 'paused', 'in_progress', 'You resumed work'],
] as const)(
  '%s moves a task from %s to %s',
  async (name, status, expectedStatus, entryText) => {
    const { lead, task } = await renderTaskDetail({ status });

    await pressButton(name);

    expect(await screen.findByText(entryText)).toBeOnTheScreen();
    expect((await lead.fetchTask(task)).status).toBe(expectedStatus);
  },
);

it('reports a lost claim', async () => {
  const { lead, task } = await renderTaskDetail({
    status: 'open',
    features: [],
  });
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'claim');

  await pressButton('Take');

  expect(
    await screen.findByText('Already taken by another technician'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('This task is no longer available'),
  ).toBeOnTheScreen();
});

it('ignores a second tap while Start is pending', async () => {
  await renderTaskDetail({ status: 'assigned' });
  const release = proxy.holdRequests('POST /tasks/:id/start');

  await pressButton('Start');
  await userEvent.press(
    screen.getByRole('button', { name: 'Start', busy: true }),
  );
  release();

  await screen.findByText('You started work');
  expect(proxy.countRequests('POST /tasks/:id/start')).toBe(1);
});

it('reloads the task after a version conflict', async () => {
  const { lead, task } = await renderTaskDetail({ status: 'assigned' });
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'priority', { priority: 'urgent' });

  await pressButton('Start');

  expect(
    await screen.findByText('This task changed; review and retry'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Leo Marsh set the priority to Urgent'),
  ).toBeOnTheScreen();
});

it.each([true, false])(
  'returns to My Tasks after Release when selfClaim is %s',
  async selfClaim => {
    const { lead, task } = await renderTaskDetail({ selfClaim, features: [] });

    await chooseMenuAction('Release task');
    await screen.findByText(/^It leaves your list and returns to the pool/);
    await pressButton('Release task');

    expect(
      await screen.findByText('No tasks assigned to you'),
    ).toBeOnTheScreen();
    expect(await lead.fetchTask(task)).toMatchObject({
      status: 'open',
      assigneeId: null,
    });
  },
);

it('keeps the Release sheet open during its request, so that a failure is seen', async () => {
  await renderTaskDetail();
  await chooseMenuAction('Release task');
  await screen.findByText(/^It leaves your list and returns to the pool/);
  proxy.holdRequests('POST /tasks/:id/release');
  await pressButton('Release task');
  await proxy.waitForRequest('POST /tasks/:id/release');

  await pressButton('Close');
  proxy.setReachable(false);

  expect(
    await screen.findByText(/^The server cannot be reached/),
  ).toBeOnTheScreen();
});
