import { screen } from '@testing-library/react-native';

import { createTeam, pressButton, proxy, renderApp } from '../support';

async function assignTaskToOpenApp() {
  const { organization, lead, technician } = await createTeam();
  const task = await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);
  await lead.performTaskAction(task, 'assign', { assigneeId: technician.id });
}

it('shows an assigned task in My Tasks within 5 seconds, without a refresh', async () => {
  await assignTaskToOpenApp();

  expect(
    await screen.findByText('Replace fuser', {}, { timeout: 5_000 }),
  ).toBeOnTheScreen();
  expect(proxy.countRequests('GET /tasks?scope=mine')).toBe(1);
});

it('creates a notification for the new assignee', async () => {
  await assignTaskToOpenApp();

  await pressButton('Notifications, 1 unread');

  expect(
    await screen.findByRole('button', {
      name: /^Unread · Assigned to you: Replace fuser/,
    }),
  ).toBeOnTheScreen();
});
