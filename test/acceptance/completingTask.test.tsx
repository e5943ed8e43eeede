/** Completing a task requires a resolution, and resolves its linked issue. */
import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../support';
import { openTask } from '../support/taskDetail';

const VALIDATION_MESSAGE = 'Describe what you did, in at least 5 characters.';

async function submitEmptyResolution() {
  const { organization, technician } = await createTeam();
  const issue = await organization.reportIssue(
    await organization.createPrinter(),
  );
  const task = await organization.createTask({
    printerId: issue.printerId,
    issueIds: [issue.id],
    assignee: technician,
    status: 'in_progress',
  });
  await renderApp(technician);
  await openTask(task);
  await pressButton('Complete');
  await pressButton('Complete task');
  return { technician, task };
}

it('blocks completing a task with an empty resolution', async () => {
  const { technician, task } = await submitEmptyResolution();

  expect(await screen.findByText(VALIDATION_MESSAGE)).toBeOnTheScreen();
  expect((await technician.fetchTask(task)).status).toBe('in_progress');
});

it('moves the task to History and resolves its issue once the resolution is valid', async () => {
  const { technician, task } = await submitEmptyResolution();
  await screen.findByText(VALIDATION_MESSAGE);

  await fillField('Resolution', 'Fitted a new pickup roller.');
  await pressButton('Complete task');
  await screen.findByText('No tasks assigned to you');
  await openTab('History');

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
  expect(await technician.fetchTask(task)).toMatchObject({
    status: 'completed',
    resolution: 'Fitted a new pickup roller.',
    issues: [{ state: 'resolved' }],
  });
});
