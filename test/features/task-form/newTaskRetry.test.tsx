/** Retrying New task with changed input after the first response was lost. */
import { screen } from '@testing-library/react-native';

import type { TaskPage } from '../../../src/shared/api/types';
import { fillField, pressButton, pressControl, proxy } from '../../support';
import {
  choosePrinter,
  fillRequiredFields,
  openNewTask,
} from '../../support/newTask';

const ALREADY_CREATED_MESSAGE =
  /^Your first try went through: task #\d+ for Law Mono 1/;

async function chooseAssignee(name: string) {
  await pressButton('Assignee');
  await pressControl('radio', name);
}

async function loseFirstResponse(assigneeName?: string) {
  const context = await openNewTask();
  await fillRequiredFields();
  if (assigneeName) {
    await chooseAssignee(assigneeName);
  }
  proxy.dropNextResponse('POST /tasks');
  await pressButton('Create task');
  await screen.findByText(/^The server cannot be reached/);
  return context;
}

it('keeps one task with the latest title and priority', async () => {
  const { fetchCreatedTasks } = await loseFirstResponse();
  await fillField('Title', 'Replace fuser unit');
  await pressControl('radio', 'High');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([
    { title: 'Replace fuser unit', priority: 'high' },
  ]);
});

it('applies a changed assignee', async () => {
  const { lead, fetchCreatedTasks } = await loseFirstResponse('Tess Novak');
  await chooseAssignee('Leo Marsh');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([{ assigneeId: lead.id }]);
});

it('applies a cleared assignee', async () => {
  const { fetchCreatedTasks } = await loseFirstResponse('Tess Novak');
  await pressButton('Clear Assignee');

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([{ assigneeId: null }]);
});

it('names the first task instead of overriding a claim of it', async () => {
  const { technician } = await loseFirstResponse();
  const { data } = await technician.api.get<TaskPage>('/tasks?scope=available');
  await Promise.all(
    data.items.map(task => technician.performTaskAction(task, 'claim')),
  );
  await chooseAssignee('Leo Marsh');

  await pressButton('Create task');

  expect(await screen.findByText(ALREADY_CREATED_MESSAGE)).toBeOnTheScreen();
  expect(proxy.countRequests('POST /tasks/:id/assign')).toBe(0);
});

it('creates a task for a changed printer after naming the first task', async () => {
  const { organization, fetchCreatedTasks } = await loseFirstResponse();
  await organization.createPrinter({ name: 'Gym Mono 1' });
  await choosePrinter('Gym Mono 1');
  await pressButton('Create task');
  await screen.findByText(ALREADY_CREATED_MESSAGE);

  await pressButton('Create task');

  expect(await fetchCreatedTasks()).toMatchObject([
    { printerName: 'Law Mono 1' },
    { printerName: 'Gym Mono 1' },
  ]);
});
