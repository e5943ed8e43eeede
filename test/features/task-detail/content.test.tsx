/** What Task Detail shows, and its loading, error and offline states. */
import { screen, userEvent } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  openTab,
  pressButton,
  proxy,
  renderApp,
  restartApp,
} from '../../support';
import { openTask, renderTaskDetail } from '../../support/taskDetail';

it('shows the description, kiosk notes and linked issue', async () => {
  const { organization, technician } = await createTeam();
  const kiosk = await organization.createKiosk({
    notes: 'Key is at the desk.',
  });
  const printer = await organization.createPrinter({ kioskId: kiosk.id });
  const issue = await organization.reportIssue(printer, {
    summary: 'Fuser error',
  });
  const task = await organization.createTask({
    assignee: technician,
    description: 'Check the fuser unit.',
    printerId: printer.id,
    issueIds: [issue.id],
  });
  await renderApp(technician);

  await openTask(task);

  expect(screen.getByText('Check the fuser unit.')).toBeOnTheScreen();
  expect(screen.getByText('Key is at the desk.')).toBeOnTheScreen();
  expect(screen.getByText('Fuser error')).toBeOnTheScreen();
});

it('labels a past due time as overdue', async () => {
  const { organization, technician } = await createTeam();
  const task = await organization.createTask({
    assignee: technician,
    dueAt: '2024-03-15T12:00:00Z',
  });
  await renderApp(technician);

  await openTask(task);

  expect(screen.getByLabelText(/^Overdue: Mar 1\d, 2024/)).toBeOnTheScreen();
});

it('lists the timeline newest first', async () => {
  await renderTaskDetail({ status: 'paused' });

  const [first, second] = screen.getAllByText(/^You \w+ work$/);

  expect(first).toHaveTextContent('You paused work');
  expect(second).toHaveTextContent('You started work');
});

it("shows a colleague's note without a refresh", async () => {
  const { lead, task } = await renderTaskDetail();

  await lead.addNote(task, 'The spare is in the van.');

  expect(await screen.findByText('The spare is in the van.')).toBeOnTheScreen();
});

it('shows the resolution of a completed task', async () => {
  await renderTaskDetail({ status: 'completed' });

  expect(screen.getByText('Replaced the pickup roller.')).toBeOnTheScreen();
});

it('opens Printer Detail from the printer card', async () => {
  const { task } = await renderTaskDetail();

  await pressButton(/^Open printer Library Mono 1/);

  expect(
    await screen.findByText(task.printer.serial, { exact: false }),
  ).toBeOnTheScreen();
});

it('names a deleted printer without linking to it', async () => {
  const { admin, task } = await renderTaskDetail({ status: 'completed' });

  await admin.api.delete(`/admin/printers/${task.printerId}`);

  expect(await screen.findByText('Deleted printer')).toBeOnTheScreen();
  expect(screen.getByText('Library Mono 1')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Open printer/ }),
  ).not.toBeOnTheScreen();
});

it('offers a way back when the task is no longer visible', async () => {
  const { lead, task } = await renderTaskDetail({ features: [] });

  await lead.performTaskAction(task, 'assign', { assigneeId: lead.id });
  await screen.findByText('This task is no longer available');
  await pressButton('Go back');

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it("opens the user's own task after a cold start without a network", async () => {
  const { task } = await renderTaskDetail();
  disconnectNetwork();
  await restartApp();

  await openTask(task);

  expect(screen.getByText('You started work')).toBeOnTheScreen();
});

describe('a task whose detail is not cached', () => {
  beforeEach(async () => {
    const { organization, technician } = await createTeam();
    await organization.createTask({ title: 'Replace fuser' });
    await renderApp(technician);
    await openTab('Available');
  });

  async function pressTaskRow() {
    await userEvent.press(await screen.findByText('Replace fuser'));
  }

  it('shows its title and a skeleton while it loads', async () => {
    proxy.holdRequests('GET /tasks/:id');

    await pressTaskRow();

    expect(
      await screen.findByRole('heading', { name: 'Replace fuser' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const restore = proxy.failRequests('GET /tasks/:id', 429, 'rate_limited');
    await pressTaskRow();
    await screen.findByText('Could not load issues, photos and notes');

    restore();
    await pressButton('Retry');

    expect(
      await screen.findByText('Ada Brandt created this task'),
    ).toBeOnTheScreen();
  });

  it('says what is missing while offline', async () => {
    disconnectNetwork();

    await pressTaskRow();

    expect(
      await screen.findByText(/^Connect to see this task’s issues/),
    ).toBeOnTheScreen();
  });
});
