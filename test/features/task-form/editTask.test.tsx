/** Editing a task, also while someone else changes it. */
import { screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  createTeam,
  fillField,
  openTab,
  pressButton,
  pressControl,
  proxy,
  renderApp,
} from '../../support';

async function navigateToEditTask() {
  const team = await createTeam();
  const printer = await team.organization.createPrinter();
  const issue = await team.organization.reportIssue(printer, {
    summary: 'Fuser error',
  });
  const task = await team.organization.createTask({
    title: 'Replace fuser',
    printerId: printer.id,
    issueIds: [issue.id],
    dueAt: moment().add(1, 'day').toISOString(),
  });
  await renderApp(team.lead);
  await openTab('Team');
  await pressButton(/^Replace fuser/);
  await pressButton('More actions');
  await pressButton(/^Edit/);
  return { ...team, task };
}

async function openEditTask() {
  const context = await navigateToEditTask();
  await screen.findByLabelText('Title');
  return context;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
}

async function causeVersionConflict() {
  const { admin, task } = await openEditTask();
  await fillField('Title', 'Replace fuser unit');
  await admin.api.patch(`/tasks/${task.id}`, {
    version: task.version,
    description: 'Bring the kit.',
  });
  await pressButton('Save changes');
  await screen.findByText('This task changed; review and retry');
  return { admin, task };
}

it('saves a changed title and keeps the other fields', async () => {
  const { lead, task } = await openEditTask();
  await fillField('Title', 'Replace fuser unit');

  await saveChanges();

  expect(await lead.fetchTask(task)).toMatchObject({
    title: 'Replace fuser unit',
    dueAt: task.dueAt,
    issueIds: task.issueIds,
  });
});

it('removes the due time', async () => {
  const { lead, task } = await openEditTask();
  await pressButton('Clear Due');

  await saveChanges();

  expect(await lead.fetchTask(task)).toMatchObject({ dueAt: null });
});

it('unlinks an issue', async () => {
  const { lead, task } = await openEditTask();
  await pressControl('checkbox', 'Fuser error');

  await saveChanges();

  expect(await lead.fetchTask(task)).toMatchObject({ issueIds: [] });
});

it('closes without a request when nothing changed', async () => {
  const { task } = await openEditTask();

  await pressButton('Save changes');

  await screen.findByText(`Task #${task.taskNumber}`);
  expect(proxy.countRequests('PATCH /tasks/:id')).toBe(0);
});

it('shows typed text beside the other edit after a version conflict', async () => {
  await causeVersionConflict();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Replace fuser unit',
  );
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'Bring the kit.',
  );
});

it('keeps both edits when saving again after a version conflict', async () => {
  const { admin, task } = await causeVersionConflict();

  await saveChanges();

  expect(await admin.fetchTask(task)).toMatchObject({
    title: 'Replace fuser unit',
    description: 'Bring the kit.',
  });
});

it('still asks before discarding after a version conflict', async () => {
  await causeVersionConflict();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps typed text when the task was cancelled meanwhile', async () => {
  const { admin, task } = await openEditTask();
  await fillField('Title', 'Replace fuser unit');
  await admin.performTaskAction(task, 'cancel');

  await pressButton('Save changes');

  await screen.findByText('This task is already completed or cancelled');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Replace fuser unit',
  );
});

describe('a retry after a lost response', () => {
  async function loseFirstResponse() {
    await openEditTask();
    await fillField('Title', 'Replace fuser unit');
    proxy.dropNextResponse('PATCH /tasks/:id');
    await pressButton('Save changes');
    await screen.findByText(/^The server cannot be reached/);
  }

  it('reports success for the same input', async () => {
    await loseFirstResponse();

    await pressButton('Save changes');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });

  it('keeps input that the first request did not contain', async () => {
    await loseFirstResponse();
    await fillField('Description', 'Bring the kit.');

    await pressButton('Save changes');

    await screen.findByText('This task changed; review and retry');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Bring the kit.',
    );
  });
});

describe('a task whose detail is not cached', () => {
  it('shows a skeleton while the task loads', async () => {
    proxy.holdRequests('GET /tasks/:id');

    await navigateToEditTask();

    await screen.findByRole('heading', { name: 'Edit task' });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('shows the form when Retry follows a failed load', async () => {
    const restore = proxy.failRequests('GET /tasks/:id');
    await navigateToEditTask();
    await screen.findByText('Could not load this task');
    restore();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Replace fuser',
    );
  });
});
