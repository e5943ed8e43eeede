import { act, screen, waitFor } from '@testing-library/react-native';

import { getQueuedNotes, submitNote } from '../../../src/features/notes';
import {
  createTeam,
  disconnectNetwork,
  pressButton,
  proxy,
  reconnectNetwork,
  renderApp,
  restartApp,
  signInThroughHostedPage,
  waitForSynchronization,
} from '../../support';

const NOTE_ROUTE = 'POST /tasks/:id/notes';
const TWENTY_TEXTS = Array.from(
  { length: 20 },
  (_, index) => `Note ${index + 1}`,
);

async function queueNotesOffline(texts: string[]) {
  const team = await createTeam({ features: [] });
  const task = await team.organization.createTask({
    assignee: team.technician,
  });
  await renderApp(team.technician);
  disconnectNetwork();
  for (const text of texts) {
    await act(() => submitNote(task, text));
  }

  async function fetchNoteTexts() {
    const { notes } = await team.lead.fetchTask(task);
    return notes.filter(note => note.kind === 'note').map(note => note.text);
  }
  async function expectDelivery(expectedTexts: string[]) {
    await waitFor(async () => {
      expect(await fetchNoteTexts()).toEqual(expectedTexts);
      expect(getQueuedNotes()).toEqual([]);
    });
  }
  return { ...team, task, fetchNoteTexts, expectDelivery };
}

async function signOutWithUnsentNotes() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  await screen.findByText('Connect to sign in');
  reconnectNetwork();
}

describe('twenty queued notes arrive once each and in order', () => {
  it('after an app restart', async () => {
    const { expectDelivery } = await queueNotesOffline(TWENTY_TEXTS);

    await restartApp();
    reconnectNetwork();

    await expectDelivery(TWENTY_TEXTS);
  });

  it('after a response is lost following its commit', async () => {
    const { expectDelivery } = await queueNotesOffline(TWENTY_TEXTS);

    proxy.dropNextResponse(NOTE_ROUTE);
    reconnectNetwork();

    await expectDelivery(TWENTY_TEXTS);
    expect(proxy.countRequests(NOTE_ROUTE)).toBe(21);
  });

  it('after an expired session and a new sign-in', async () => {
    const { technician, expectDelivery } =
      await queueNotesOffline(TWENTY_TEXTS);

    await technician.revokeSessions();
    reconnectNetwork();
    await signInThroughHostedPage(technician.email);

    await expectDelivery(TWENTY_TEXTS);
  });

  it('after the task was reassigned', async () => {
    const { lead, task, expectDelivery } =
      await queueNotesOffline(TWENTY_TEXTS);

    await lead.performTaskAction(task, 'assign', { assigneeId: lead.id });
    reconnectNetwork();

    await expectDelivery(TWENTY_TEXTS);
  });

  it('after the task was cancelled', async () => {
    const { lead, task, expectDelivery } =
      await queueNotesOffline(TWENTY_TEXTS);

    await lead.performTaskAction(task, 'cancel');
    reconnectNetwork();

    await expectDelivery(TWENTY_TEXTS);
  });

  it('after their author signs out and in again', async () => {
    const { technician, expectDelivery } =
      await queueNotesOffline(TWENTY_TEXTS);

    await signOutWithUnsentNotes();
    await signInThroughHostedPage(technician.email);

    await expectDelivery(TWENTY_TEXTS);
  });
});

it('neither shows nor sends queued notes for a second user on the same phone', async () => {
  const { lead } = await queueNotesOffline(TWENTY_TEXTS);
  await signOutWithUnsentNotes();

  await signInThroughHostedPage(lead.email);
  await waitForSynchronization();
  await pressButton('Settings');

  await screen.findByText(lead.email);
  expect(screen.queryByText(/Unsent notes/)).not.toBeOnTheScreen();
  expect(proxy.countRequests(NOTE_ROUTE)).toBe(0);
});

it.each([429, 500])('retries a note after a %i response', async status => {
  const { expectDelivery } = await queueNotesOffline(['First', 'Second']);
  const restoreRequests = proxy.failRequests(
    NOTE_ROUTE,
    status,
    'rate_limited',
  );
  reconnectNetwork();
  await proxy.waitForRequest(NOTE_ROUTE);

  restoreRequests();

  await expectDelivery(['First', 'Second']);
});

it('sends later notes past one that the server rejects', async () => {
  const { fetchNoteTexts } = await queueNotesOffline([
    'x'.repeat(1001),
    'Second',
  ]);

  reconnectNetwork();

  await waitFor(async () => expect(await fetchNoteTexts()).toEqual(['Second']));
});

describe('a rejected note in Settings', () => {
  async function openRejectedNote() {
    const queue = await queueNotesOffline(['Roller fitted']);
    const restoreRequests = proxy.failRequests(NOTE_ROUTE, 404, 'not_found');
    reconnectNetwork();
    await pressButton('Settings');
    await screen.findByText('Not sent');
    restoreRequests();
    return queue;
  }

  it('is sent on Retry', async () => {
    const { expectDelivery } = await openRejectedNote();

    await pressButton('Retry sending this note');

    await expectDelivery(['Roller fitted']);
  });

  it('leaves the queue on a confirmed Discard', async () => {
    await openRejectedNote();

    await pressButton('Discard this note');
    await pressButton('Discard note');

    expect(getQueuedNotes()).toEqual([]);
  });
});
