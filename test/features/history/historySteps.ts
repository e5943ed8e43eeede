/** Steps and queries that the History tests share. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { FixtureAccount } from '../../../dev/fixtures/fixtureUser';
import {
  createTeam,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  waitForSynchronization,
} from '../../support';

/** The technician has completed "Own job", and then the lead "Team job". */
export async function createTeamWithHistory(
  ...options: Parameters<typeof createTeam>
) {
  const team = await createTeam(...options);
  const { organization, technician, lead } = team;
  const printer = await organization.createPrinter({ name: 'Gym Mono 1' });
  await organization.createTask({
    title: 'Own job',
    printerId: printer.id,
    assignee: technician,
    status: 'completed',
    resolution: 'Cleaned the sensor.',
  });
  await organization.createTask({
    title: 'Team job',
    assignee: lead,
    status: 'completed',
  });
  return { ...team, printer };
}

export async function renderHistory(user: FixtureAccount): Promise<void> {
  await renderApp(user);
  await openTab('History');
  await screen.findAllByText(/ job$/);
  await waitForSynchronization();
}

export async function selectFilter(
  chip: string,
  option: string,
): Promise<void> {
  await pressButton(new RegExp(`^${chip}(:|$)`));
  await pressControl('radio', option);
}

/** Returns the listed titles that end in "job", from top to bottom. */
export function getTaskTitles() {
  return screen.queryAllByText(/^\w+ job$/).flatMap(text => text.children);
}

export function readHistoryCache(user: { id: string }): Promise<string | null> {
  return AsyncStorage.getItem(`platen.${user.id}.history`);
}
