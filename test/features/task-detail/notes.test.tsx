/** The Add note sheet, note drafts, and queued notes in the timeline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  disconnectNetwork,
  fillField,
  launchApp,
  pressButton,
  proxy,
  reconnectNetwork,
  restartApp,
  stopApp,
} from '../../support';
import {
  addNote,
  openTask,
  renderTaskDetail,
  typeNote,
} from '../../support/taskDetail';

const NOTE_ROUTE = 'POST /tasks/:id/notes';
const NOTE_TEXT = 'Roller is worn.';

it('adds a trimmed note to the timeline', async () => {
  const { lead, task } = await renderTaskDetail();

  await addNote(`  ${NOTE_TEXT}\n`);

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  expect((await lead.fetchTask(task)).notes.at(-1)?.text).toBe(NOTE_TEXT);
});

it('starts the next note empty', async () => {
  await renderTaskDetail();
  await addNote(NOTE_TEXT);

  await pressButton('Add note');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

it.each([
  ['blank', '   ', 'Write a note first.'],
  ['over-long', 'x'.repeat(1001), 'Use at most 1000 characters.'],
])(
  'refuses a note that is %s and keeps its text',
  async (_name, text, message) => {
    await renderTaskDetail();

    await typeNote(text);
    await pressButton('Save note');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveProp('value', text);
    expect(proxy.countRequests(NOTE_ROUTE)).toBe(0);
  },
);

it('restores a note draft after a restart', async () => {
  const { task } = await renderTaskDetail();
  await typeNote(NOTE_TEXT);

  await restartApp();
  await openTask(task);
  await pressButton('Note draft');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE_TEXT);
});

it('keeps text that is typed while the note is being sent', async () => {
  await renderTaskDetail();
  const release = proxy.holdRequests(NOTE_ROUTE);
  await typeNote(NOTE_TEXT);
  await pressButton('Save note');
  await proxy.waitForRequest(NOTE_ROUTE);

  await fillField('Note', `${NOTE_TEXT} So is the pad.`);
  release();

  await waitFor(() =>
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('So is the pad.'),
  );
});

it('keeps an offline note in its sheet when the queue cannot be stored', async () => {
  const { technician, task } = await renderTaskDetail();
  await stopApp();
  await AsyncStorage.setItem(`platen.${technician.id}.noteQueue`, '{');
  disconnectNetwork();
  await launchApp();
  await openTask(task);
  await typeNote(NOTE_TEXT);

  await pressButton('Save note');

  await screen.findByText(/^Something went wrong/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE_TEXT);
});

describe('a queued note that the server rejected', () => {
  async function renderRejectedNote() {
    const context = await renderTaskDetail();
    disconnectNetwork();
    await addNote(NOTE_TEXT);
    const restore = proxy.failRequests(NOTE_ROUTE, 422, 'validation_failed');
    reconnectNetwork();
    await screen.findByText('Not sent');
    restore();
    return context;
  }

  it('is sent on Retry', async () => {
    const { lead, task } = await renderRejectedNote();

    await pressButton('Retry sending this note');

    await waitFor(async () =>
      expect((await lead.fetchTask(task)).notes.at(-1)?.text).toBe(NOTE_TEXT),
    );
  });

  it('leaves the timeline on Discard', async () => {
    await renderRejectedNote();

    await pressButton('Discard this note');
    await pressButton('Discard note');

    await waitFor(() =>
      expect(screen.queryByText(NOTE_TEXT)).not.toBeOnTheScreen(),
    );
  });
});
