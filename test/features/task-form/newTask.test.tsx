/** Creating a task. */
import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import type { TaskPage } from '../../../src/shared/api/types';
import {
  createTeam,
  disconnectNetwork,
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  proxy,
  renderApp,
} from '../../support';

async function openNewTask() {
  const team = await createTeam();
  const printer = await team.organization.createPrinter({ name: 'Law Mono 1' });
  const issue = await team.organization.reportIssue(printer, {
    summary: 'Fuser error',
  });
  await renderApp(team.lead);
  await openTab('Team');
  await pressButton('New task');

  async function fetchCreatedTasks() {
    await screen.findByText('Task created');
    const { data } = await team.lead.api.get<TaskPage>('/tasks?scope=team');
    return Promise.all(data.items.map(task => team.lead.fetchTask(task)));
  }
  return { ...team, printer, issue, fetchCreatedTasks };
}

async function choosePrinter(name = 'Law Mono 1') {
  await pressButton('Printer');
  await pressControl('radio', name);
}

async function fillRequiredFields() {
  await choosePrinter();
  await fillField('Title', 'Replace fuser');
}

it('creates a task with every field', async () => {
  const { printer, technician, fetchCreatedTasks } = await openNewTask();
  await choosePrinter();
  await fillField('Title', '  Replace fuser ');
  await fillField('Description', 'Bring the kit.');
  await pressControl('radio', 'Maintenance');
  await pressControl('radio', 'High');
  await pressButton('Assignee');
  await pressControl('radio', 'Tess Novak');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([
    {
      printerId: printer.id,
      title: 'Replace fuser',
      description: 'Bring the kit.',
      type: 'maintenance',
      priority: 'high',
      assigneeId: technician.id,
    },
  ]);
});

it('saves the due time from the date picker', async () => {
  const { fetchCreatedTasks } = await openNewTask();
  const dueAt = moment().add(3, 'days').startOf('hour').toDate();
  await fillRequiredFields();
  await pressButton('Due');
  await pickDate(dueAt);

  await pressButton('Create task');

  const [task] = await fetchCreatedTasks();
  expect(moment(task?.dueAt).toDate()).toEqual(dueAt);
});

it('sets the due time from a preset', async () => {
  await openNewTask();

  await pressButton('Tomorrow');

  expect(screen.getByText('Tomorrow, 9:00 AM')).toBeOnTheScreen();
});

it('links a selected issue and takes an empty title from it', async () => {
  const { issue, fetchCreatedTasks } = await openNewTask();
  await choosePrinter();
  await pressControl('checkbox', 'Fuser error');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([
    { title: 'Fuser error', issueIds: [issue.id] },
  ]);
});

it('deselects the issues when the printer changes', async () => {
  const { organization, fetchCreatedTasks } = await openNewTask();
  await organization.createPrinter({ name: 'Gym Mono 1' });
  await choosePrinter();
  await pressControl('checkbox', 'Fuser error');
  await choosePrinter('Gym Mono 1');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([{ issueIds: [] }]);
});

it('can be saved after a selected issue was dismissed meanwhile', async () => {
  const { admin, issue, fetchCreatedTasks } = await openNewTask();
  await choosePrinter();
  await pressControl('checkbox', 'Fuser error');
  await admin.api.post(`/issues/${issue.id}/dismiss`);
  await pressButton('Create task');
  await screen.findByText(/^That issue is already resolved/);

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([{ issueIds: [] }]);
});

it('names the missing fields without sending a request', async () => {
  await openNewTask();
  await fillField('Title', ' a ');

  await pressButton('Create task');

  expect(
    await screen.findByText('Choose the printer that needs the work.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Enter a title of at least 3 characters.'),
  ).toBeOnTheScreen();
  expect(proxy.countRequests('POST /tasks')).toBe(0);
});

it('refuses a title of 121 characters and keeps it', async () => {
  await openNewTask();
  const title = 'x'.repeat(121);
  await fillField('Title', title);

  await pressButton('Create task');

  await screen.findByText('Use at most 120 characters.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});

it('keeps one task with the latest input after a lost response', async () => {
  const { fetchCreatedTasks } = await openNewTask();
  await fillRequiredFields();
  proxy.dropNextResponse('POST /tasks');
  await pressButton('Create task');
  await screen.findByText(/^The server cannot be reached/);
  await fillField('Title', 'Replace fuser unit');
  await pressControl('radio', 'High');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([
    { title: 'Replace fuser unit', priority: 'high' },
  ]);
});

it('does not offer a retired printer', async () => {
  const { admin, printer } = await openNewTask();
  await admin.api.patch(`/admin/printers/${printer.id}`, { retired: true });

  await pressButton('Printer');

  expect(await screen.findByText(/^There are no printers/)).toBeOnTheScreen();
});

it('disables Create task while offline and says why', async () => {
  await openNewTask();

  disconnectNetwork();

  await screen.findByText('Connect to create this task');
  expect(screen.getByRole('button', { name: 'Create task' })).toBeDisabled();
});

it('keeps typed text when the user declines to discard it', async () => {
  await openNewTask();
  await fillField('Title', 'Replace fuser');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Replace fuser');
});

it('closes the form when the user discards typed text', async () => {
  await openNewTask();
  await fillField('Title', 'Replace fuser');
  await pressButton('Back');

  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen(),
  );
});
