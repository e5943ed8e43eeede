import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useNotificationStore } from '../../../src/features/notifications/store/notificationStore';
import type { NotificationPage } from '../../../src/shared/api/types';
import {
  createTeam,
  device,
  openTab,
  pressButton,
  proxy,
  renderApp,
} from '../../support';

async function openAssignmentNotification() {
  const team = await createTeam();
  const task = await team.organization.createTask({
    title: 'Replace fuser',
    assignee: team.technician,
  });
  await renderApp(team.technician);
  await pressButton('Notifications, 1 unread');
  return { ...team, task };
}

it('shows an unread notification in bold', async () => {
  await openAssignmentNotification();

  expect(await screen.findByText('Assigned to you: Replace fuser')).toHaveStyle(
    { fontFamily: 'Inter-Bold' },
  );
});

it('opens the task of a tapped notification', async () => {
  const { task } = await openAssignmentNotification();

  await pressButton(/Replace fuser/);

  expect(await screen.findByText(`Task #${task.taskNumber}`)).toBeOnTheScreen();
});

it('marks a tapped notification read on the server', async () => {
  const { technician } = await openAssignmentNotification();

  await pressButton(/Replace fuser/);

  await waitFor(async () => {
    const { data } =
      await technician.api.get<NotificationPage>('/notifications');
    expect(data.unreadCount).toBe(0);
  });
});

it('marks only a task’s own notifications read when it opens from a list', async () => {
  const { organization, technician: assignee } = await createTeam();
  await organization.createTask({ title: 'Replace fuser', assignee });
  await organization.createTask({ title: 'Clean rollers', assignee });
  await renderApp(assignee);
  await screen.findByRole('button', { name: 'Notifications, 2 unread' });

  await pressButton(/Replace fuser/);
  await pressButton('Back');
  await pressButton('Notifications, 1 unread');

  expect(
    await screen.findByRole('button', { name: /^Unread.*Clean rollers/ }),
  ).toBeOnTheScreen();
});

it('marks a reported issue read when its printer opens from the list', async () => {
  const { organization, lead } = await createTeam();
  await organization.reportIssue(
    await organization.createPrinter({ name: 'Library Mono' }),
  );
  await renderApp(lead);
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await openTab('Printers');

  await pressButton(/Library Mono/);
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

it('opens the printer of a reported issue', async () => {
  const { organization, lead } = await createTeam();
  await organization.reportIssue(
    await organization.createPrinter({ serial: 'AB-12' }),
  );
  await renderApp(lead);
  await pressButton('Notifications, 1 unread');

  await pressButton(/Paper jam/);

  expect(await screen.findByText('AB-12')).toBeOnTheScreen();
});

it('clears the badge on Mark all read', async () => {
  await openAssignmentNotification();

  await pressButton('Mark all read');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

it('opens the task from the toast of a new notification', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  const task = await organization.createTask({
    title: 'Replace fuser',
    priority: 'urgent',
  });

  fireEvent.press(
    await screen.findByRole('alert', { name: /Urgent: Replace fuser/ }),
  );

  expect(await screen.findByText(`Task #${task.taskNumber}`)).toBeOnTheScreen();
});

it('counts a push message once when it is delivered twice', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  proxy.socket.withholdEvents();
  await organization.createTask({ assignee: technician });
  const { data } = await technician.api.get<NotificationPage>('/notifications');

  act(() =>
    [...data.items, ...data.items].forEach(device.pushGateway.emitMessage),
  );

  expect(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen();
});

it('delivers notifications when the push permission is blocked', async () => {
  device.pushPermission.status = 'blocked';
  const { organization, technician } = await createTeam();
  await renderApp(technician);

  await organization.createTask({ assignee: technician });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const { organization, technician } = await createTeam();
  const { id: printerId } = await organization.createPrinter();
  for (let index = 0; index < 51; index++) {
    await organization.createTask({
      printerId,
      priority: 'urgent',
      title: `Task ${index}`,
    });
  }
  await renderApp(technician);
  await pressButton('Notifications, 51 unread');
  await proxy.waitForRequest('GET /notifications', 2);
  await waitFor(() => expect(proxy.isIdle).toBe(true));

  fireEvent(await screen.findByText('Urgent: Task 50'), 'endReached');

  await waitFor(() =>
    expect(useNotificationStore.getState().items).toHaveLength(51),
  );
});

it('shows the empty state on Retry after a failed load', async () => {
  const { technician } = await createTeam();
  const restoreRequests = proxy.failRequests(
    'GET /notifications',
    429,
    'rate_limited',
  );
  await renderApp(technician);
  await pressButton('Notifications');
  await screen.findByText('Could not load notifications');
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
