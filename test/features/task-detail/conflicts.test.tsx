/** Typed text survives whatever happens to the task meanwhile. */
import { screen, waitFor } from '@testing-library/react-native';

import type { FixtureUser } from '../../../dev/fixtures/fixtureUser';
import {
  fillField,
  launchApp,
  pressButton,
  proxy,
  stopApp,
} from '../../support';
import {
  chooseMenuAction,
  renderTaskDetail,
  typeNote,
  typeResolution,
} from '../../support/taskDetail';

const TYPED_TEXT = 'Fitted a new roller.';
const CONFLICT_MESSAGE = 'This task changed; review and retry';

function waitForNoteTexts(user: FixtureUser, task: { id: string }) {
  return waitFor(async () => {
    const { notes } = await user.fetchTask(task);
    const texts = notes
      .filter(({ kind }) => kind === 'note')
      .map(({ text }) => text);
    expect(texts).not.toHaveLength(0);
    return texts;
  });
}

it('keeps the resolution after a version conflict, so that a retry completes', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeResolution(TYPED_TEXT);
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'priority', { priority: 'high' });

  await pressButton('Complete task');
  await screen.findByText(CONFLICT_MESSAGE);
  await pressButton('Complete task');

  await screen.findByText('Task completed');
  expect((await lead.fetchTask(task)).resolution).toBe(TYPED_TEXT);
});

it('keeps a resolution that was extended after a lost response as a note', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeResolution('Fitted.');
  proxy.socket.withholdEvents();
  proxy.holdRequests('GET /tasks');
  const releaseDetail = proxy.holdRequests('GET /tasks/:id');
  proxy.dropNextResponse('POST /tasks/:id/complete');
  await pressButton('Complete task');
  await screen.findByText(/^The server cannot be reached/);
  await fillField('Resolution', TYPED_TEXT);

  await pressButton('Complete task');
  await proxy.waitForRequest('POST /tasks/:id/complete', 2);
  releaseDetail();
  await pressButton('Keep as note');

  expect(await waitForNoteTexts(lead, task)).toEqual([TYPED_TEXT]);
});

it('keeps the note after a version conflict', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeNote(TYPED_TEXT);
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'priority', { priority: 'high' });

  await pressButton('Save note');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(TYPED_TEXT);
});

describe.each([
  ['cancelled', 'cancel', true, /^It was cancelled/],
  ['released', 'release', true, /^It was returned to the pool/],
  ['reassigned', 'assign', true, /^It now belongs to Leo Marsh/],
  ['no longer visible', 'assign', false, /^It is no longer available to you/],
] as const)(
  'a resolution for a task that is %s',
  (_name, action, hasTeamVisibility, reason) => {
    async function renderTypedResolution() {
      const { lead, task } = await renderTaskDetail({
        features: hasTeamVisibility ? ['team_visibility'] : [],
      });
      await typeResolution(TYPED_TEXT);
      const fields = action === 'assign' ? { assigneeId: lead.id } : undefined;
      return {
        lead,
        task,
        changeTask: () => lead.performTaskAction(task, action, fields),
      };
    }

    it('can be kept as a note after the live event', async () => {
      const { lead, task, changeTask } = await renderTypedResolution();

      await changeTask();
      await screen.findByText(reason);
      await pressButton('Keep as note');

      expect(await waitForNoteTexts(lead, task)).toEqual([TYPED_TEXT]);
    });

    it('can be kept as a note after the refused request', async () => {
      const { lead, task, changeTask } = await renderTypedResolution();
      proxy.socket.withholdEvents();
      await changeTask();

      await pressButton('Complete task');
      await screen.findByText(reason);
      await pressButton('Keep as note');

      expect(await waitForNoteTexts(lead, task)).toEqual([TYPED_TEXT]);
    });
  },
);

it('keeps a note for a task that was cancelled while it was typed', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeNote(TYPED_TEXT);

  await lead.performTaskAction(task, 'cancel');
  await pressButton('Keep as note');

  expect(await waitForNoteTexts(lead, task)).toEqual([TYPED_TEXT]);
});

it('confirms that the text was kept as a note', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeResolution(TYPED_TEXT);
  await lead.performTaskAction(task, 'assign', { assigneeId: lead.id });

  await pressButton('Keep as note');

  expect(await screen.findByText('Kept as a note')).toBeOnTheScreen();
});

it('keeps text that is too short for a resolution as a note', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeResolution('Done');

  await lead.performTaskAction(task, 'cancel');
  await pressButton('Keep as note');

  expect(await waitForNoteTexts(lead, task)).toEqual(['Done']);
});

it('keeps a cancel reason as a note when the task was completed first', async () => {
  const { technician, task } = await renderTaskDetail({ viewer: 'lead' });
  await chooseMenuAction('Cancel task');
  await fillField('Reason', 'Printer is being replaced.');

  await technician.performTaskAction(task, 'complete', {
    resolution: TYPED_TEXT,
  });
  await pressButton('Keep as note');

  expect(await waitForNoteTexts(technician, task)).toEqual([
    'Printer is being replaced.',
  ]);
});

it('keeps the draft of a task that left while the app was closed', async () => {
  const { lead, task } = await renderTaskDetail({ features: [] });
  await typeResolution(TYPED_TEXT);
  await stopApp();
  await lead.performTaskAction(task, 'assign', { assigneeId: lead.id });

  await launchApp();
  await pressButton(/^Notifications/);
  await pressButton(/reassigned/i);
  await pressButton('Resolution draft');
  await pressButton('Keep as note');

  expect(await waitForNoteTexts(lead, task)).toEqual([TYPED_TEXT]);
});

it('deletes the draft on Discard', async () => {
  const { lead, task } = await renderTaskDetail();
  await typeResolution(TYPED_TEXT);
  await screen.findByRole('button', { name: 'Resolution draft' });
  await lead.performTaskAction(task, 'cancel');

  await pressButton('Discard');

  expect(
    screen.queryByRole('button', { name: 'Resolution draft' }),
  ).not.toBeOnTheScreen();
  expect(proxy.countRequests('POST /tasks/:id/notes')).toBe(0);
});

it('closes an empty sheet when the task is cancelled', async () => {
  const { lead, task } = await renderTaskDetail();
  await pressButton('Add note');
  const field = await screen.findByLabelText('Note');

  await lead.performTaskAction(task, 'cancel');

  await waitFor(() => expect(field).not.toBeOnTheScreen());
});
