/** Opens Task Detail, for the tests of its actions, notes and photos. */
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type {
  FixtureOrganization,
  OrganizationOptions,
} from '../../dev/fixtures/fixtureOrganization';
import { renderApp, waitForSynchronization } from './app';
import { fillField, openTab, pressButton } from './interactions';
import { createTeam } from './server';

type TaskOptions = NonNullable<
  Parameters<FixtureOrganization['createTask']>[0]
>;

type Options = OrganizationOptions & {
  viewer?: 'technician' | 'lead' | 'admin';
  /** Unless it is open, the task belongs to the technician. */
  status?: TaskOptions['status'] | 'open' | 'assigned';
};

/** Presses the task's row in the current list, and waits for its timeline. */
export async function openTask(task: { title: string }): Promise<void> {
  await userEvent.press(await screen.findByText(task.title));
  await screen.findByRole('heading', { name: 'Notes' });
}

/** Creates a team with one task, and opens that task as `viewer`. */
export async function renderTaskDetail({
  viewer = 'technician',
  status = 'in_progress',
  ...settings
}: Options = {}) {
  const team = await createTeam(settings);
  const task = await team.organization.createTask({
    assignee: status === 'open' ? undefined : team.technician,
    status: status === 'open' || status === 'assigned' ? undefined : status,
  });
  await renderApp(team[viewer]);
  if (task.closedAt !== null) {
    await openTab('History');
  } else if (viewer !== 'technician') {
    await openTab('Team');
  } else if (status === 'open') {
    await openTab('Available');
  }
  await openTask(task);
  await waitForSynchronization();
  return { ...team, task };
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

export async function typeResolution(text: string): Promise<void> {
  await pressButton('Complete');
  await fillField('Resolution', text);
}

export async function typeNote(text: string): Promise<void> {
  await pressButton('Add note');
  await fillField('Note', text);
}

/** Saves a note, and waits for its sheet to close. */
export async function addNote(text: string): Promise<void> {
  await typeNote(text);
  await pressButton('Save note');
  await waitFor(() =>
    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen(),
  );
}
