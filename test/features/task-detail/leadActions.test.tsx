/** A lead's actions: Assign, Change priority, Edit, Release and Cancel. */
import { screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  fillField,
  openTab,
  pressButton,
  pressControl,
  proxy,
  renderApp,
} from '../../support';
import {
  chooseMenuAction,
  openTask,
  renderTaskDetail,
} from '../../support/taskDetail';

async function changePriority(name: string) {
  await chooseMenuAction('Change priority');
  await pressControl('radio', name);
  await pressButton('Save priority');
}

it('assigns an open task from the bottom bar', async () => {
  await renderTaskDetail({ viewer: 'lead', status: 'open' });

  await pressButton('Assign');
  await pressControl('radio', /^Tess Novak/);
  await pressButton('Assign to Tess Novak');

  expect(
    await screen.findByText('You assigned it to Tess Novak'),
  ).toBeOnTheScreen();
});

it('reassigns an active task from the menu', async () => {
  await renderTaskDetail({ viewer: 'lead' });

  await chooseMenuAction('Reassign');
  await pressControl('radio', /^Ada Brandt/);
  await pressButton('Assign to Ada Brandt');

  expect(
    await screen.findByLabelText('Assignee: Ada Brandt'),
  ).toBeOnTheScreen();
});

it('changes the priority', async () => {
  await renderTaskDetail({ viewer: 'lead' });

  await changePriority('Urgent');

  expect(
    await screen.findByText('You set the priority to Urgent'),
  ).toBeOnTheScreen();
});

it('keeps the chosen priority after a failed save', async () => {
  await renderTaskDetail({ viewer: 'lead' });
  proxy.failRequests('POST /tasks/:id/priority', 429, 'rate_limited');

  await changePriority('Low');

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
});

it('closes the priority sheet for review after a version conflict', async () => {
  const { technician, task } = await renderTaskDetail({ viewer: 'lead' });
  proxy.socket.withholdEvents();
  await technician.performTaskAction(task, 'pause');

  await changePriority('High');

  expect(
    await screen.findByText('This task changed; review and retry'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('opens Edit task with the current title', async () => {
  const { task } = await renderTaskDetail({ viewer: 'lead' });

  await chooseMenuAction('Edit task');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(task.title);
});

it("releases a technician's task after naming them", async () => {
  await renderTaskDetail({ viewer: 'lead' });

  await chooseMenuAction('Release task');
  await screen.findByText(/^It leaves Tess Novak’s list/);
  await pressButton('Release task');

  expect(
    await screen.findByLabelText('Assignee: Unassigned'),
  ).toBeOnTheScreen();
});

it('closes the Release confirmation when the task is completed meanwhile', async () => {
  const { technician, task } = await renderTaskDetail({ viewer: 'lead' });
  await chooseMenuAction('Release task');
  await screen.findByText('Release this task?');

  await technician.performTaskAction(task, 'complete', {
    resolution: 'Fixed it.',
  });

  await waitFor(() =>
    expect(screen.queryByText('Release this task?')).not.toBeOnTheScreen(),
  );
});

it.each([
  ['Printer was replaced.', 'Printer was replaced.'],
  ['  ', 'No reason was given.'],
])('cancels a task with the reason %j', async (reason, expectedText) => {
  const { lead, task } = await renderTaskDetail({ viewer: 'lead' });

  await chooseMenuAction('Cancel task');
  await fillField('Reason', reason);
  await pressButton('Cancel task');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect((await lead.fetchTask(task)).status).toBe('cancelled');
});

it('says that cancelling reopens the linked issue', async () => {
  const { organization, lead } = await createTeam();
  const printer = await organization.createPrinter();
  const issue = await organization.reportIssue(printer);
  const task = await organization.createTask({
    printerId: printer.id,
    issueIds: [issue.id],
  });
  await renderApp(lead);
  await openTab('Team');
  await openTask(task);

  await chooseMenuAction('Cancel task');

  expect(
    await screen.findByText(/Its linked issue goes back to open/),
  ).toBeOnTheScreen();
});

it('closes the Cancel sheet when the response was lost after the server committed', async () => {
  await renderTaskDetail({ viewer: 'lead' });
  await chooseMenuAction('Cancel task');
  await fillField('Reason', 'Printer was replaced.');
  proxy.dropNextResponse('POST /tasks/:id/cancel');

  await pressButton('Cancel task');

  await waitFor(() =>
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Printer was replaced.')).toBeOnTheScreen();
});
