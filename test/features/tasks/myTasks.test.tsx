/** The rows, statistics and filters of My Tasks. */
import { screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  createTeam,
  pressButton,
  pressControl,
  renderApp,
} from '../../support';

async function renderTwoTasks() {
  const { organization, technician: assignee } = await createTeam();
  const kiosk = await organization.createKiosk({
    location: 'Law School lobby',
  });
  const printer = await organization.createPrinter({
    name: 'Law Mono 1',
    kioskId: kiosk.id,
  });
  await organization.createTask({
    title: 'Replace fuser',
    priority: 'urgent',
    dueAt: moment().subtract(1, 'hour').toISOString(),
    printerId: printer.id,
    assignee,
  });
  await organization.createTask({
    title: 'Clean rollers',
    priority: 'low',
    status: 'paused',
    assignee,
  });
  await renderApp(assignee);
}

it('shows the priority, status, printer and location on a row', async () => {
  await renderTwoTasks();

  expect(
    screen.getByRole('button', { name: /^Replace fuser/ }),
  ).toHaveTextContent(/Urgent.*Assigned.*Law Mono 1.*Law School lobby/);
});

it('marks a task whose due time has passed as overdue', async () => {
  await renderTwoTasks();

  expect(screen.getAllByText(/^Overdue · due /)).toHaveLength(1);
});

it('counts active, urgent and overdue tasks', async () => {
  await renderTwoTasks();

  expect(screen.getByLabelText('Active: 2 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Urgent: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overdue: 1')).toBeOnTheScreen();
});

it.each([
  ['Status', 'Paused'],
  ['Priority', 'Low'],
])('keeps only the tasks whose %s is %s', async (filterName, option) => {
  await renderTwoTasks();

  await pressButton(filterName);
  await pressControl('radio', option);

  expect(screen.getByText('Clean rollers')).toBeOnTheScreen();
  expect(screen.queryByText('Replace fuser')).not.toBeOnTheScreen();
});

it('offers Clear filters when no task matches', async () => {
  await renderTwoTasks();
  await pressButton('Priority');
  await pressControl('radio', 'High');

  await pressButton('Clear filters');

  expect(screen.getByText('Replace fuser')).toBeOnTheScreen();
});

it('leaves out closed tasks and the tasks of others', async () => {
  const { organization, lead, technician } = await createTeam();
  await organization.createTask({ assignee: lead, status: 'completed' });
  await organization.createTask({ assignee: technician });

  await renderApp(lead);

  expect(screen.getByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('leads from the empty state to the available tasks', async () => {
  const { organization, technician } = await createTeam();
  await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);

  await pressButton('See available tasks');

  expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
});

it('does not offer available tasks when selfClaim is false', async () => {
  const { organization, lead } = await createTeam({ selfClaim: false });
  await organization.createTask();

  await renderApp(lead);

  expect(screen.getByText('No tasks assigned to you')).toBeOnTheScreen();
  expect(screen.queryByText('See available tasks')).not.toBeOnTheScreen();
});

it('leads the admin of an organization without printers to Admin', async () => {
  const { admin } = await createTeam();
  await renderApp(admin);

  await pressButton('Set up your organization');

  expect(
    await screen.findByRole('heading', { name: 'Admin' }),
  ).toBeOnTheScreen();
});

it('opens Task Detail from a row', async () => {
  await renderTwoTasks();

  await pressButton(/^Replace fuser/);

  expect(
    await screen.findByRole('button', { name: /^Start/ }),
  ).toBeOnTheScreen();
});
