/** The Complete sheet: validation, drafts and lost responses. */
import { screen } from '@testing-library/react-native';

import {
  disconnectNetwork,
  fillField,
  pressButton,
  proxy,
  reconnectNetwork,
  restartApp,
} from '../../support';
import {
  openTask,
  renderTaskDetail,
  typeResolution,
} from '../../support/taskDetail';

const COMPLETE_ROUTE = 'POST /tasks/:id/complete';
const RESOLUTION = 'Fitted a new roller.';

it('does not count surrounding spaces toward the minimum length', async () => {
  await renderTaskDetail();

  await typeResolution('   ok   ');
  await pressButton('Complete task');

  expect(await screen.findByText(/in at least 5 characters/)).toBeOnTheScreen();
  expect(proxy.countRequests(COMPLETE_ROUTE)).toBe(0);
});

it('disables Complete task when the connection drops with the sheet open', async () => {
  await renderTaskDetail();
  await typeResolution(RESOLUTION);

  disconnectNetwork();

  expect(await screen.findByText(/^Your draft is saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Complete task' })).toBeDisabled();
});

it('completes with a resolution that was drafted offline before a restart', async () => {
  const { lead, task } = await renderTaskDetail();
  disconnectNetwork();
  await pressButton('Draft the resolution');
  await fillField('Resolution', RESOLUTION);

  await restartApp();
  reconnectNetwork();
  await openTask(task);
  await pressButton('Complete');
  await pressButton('Complete task');

  await screen.findByText('Task completed');
  expect((await lead.fetchTask(task)).resolution).toBe(RESOLUTION);
});

it('shows success when the response was lost after the server committed', async () => {
  await renderTaskDetail();
  await typeResolution(RESOLUTION);
  proxy.dropNextResponse(COMPLETE_ROUTE);

  await pressButton('Complete task');

  expect(await screen.findByText('Task completed')).toBeOnTheScreen();
  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('reports no conflict when its own event arrives before the response', async () => {
  await renderTaskDetail();
  await typeResolution(RESOLUTION);
  proxy.holdResponses(COMPLETE_ROUTE);

  await pressButton('Complete task');
  await screen.findByText('You completed this task');

  expect(screen.getByRole('button', { name: 'Complete task' })).toBeBusy();
  expect(
    screen.queryByRole('button', { name: 'Keep as note' }),
  ).not.toBeOnTheScreen();
});
