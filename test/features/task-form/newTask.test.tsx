/** Creating a task. */
import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import {
  disconnectNetwork,
  fillField,
  pickDate,
  pressButton,
  pressControl,
  proxy,
} from '../../support';
import {
  choosePrinter,
  fillRequiredFields,
  openNewTask,
} from '../../support/newTask';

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

it('sends no edit after creating a task whose title has repeated spaces', async () => {
  await openNewTask();
  await choosePrinter();
  await fillField('Title', 'Replace   fuser');

  await pressButton('Create task');

  await screen.findByText('Task created');
  expect(proxy.countRequests('PATCH /tasks/:id')).toBe(0);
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
