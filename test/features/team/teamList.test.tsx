/** The rows, statistics and filters of the Team tab. */
import { screen } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support';

const TITLE_PATTERN =
  /^(Replace fuser|Clean rollers|Refill paper|Update firmware)$/;

async function renderTeamTasks() {
  const { organization, admin, lead, technician } = await createTeam();
  await organization.createTask({ title: 'Replace fuser' });
  await organization.createTask({
    title: 'Clean rollers',
    assignee: technician,
  });
  await organization.createTask({
    title: 'Refill paper',
    priority: 'high',
    assignee: admin,
  });
  await organization.createTask({
    title: 'Update firmware',
    status: 'cancelled',
  });
  await renderApp(lead);
  await openTab('Team');
  await screen.findByText('Replace fuser');
}

function listTaskTitles() {
  return screen.getAllByText(TITLE_PATTERN).flatMap(title => title.children);
}

it('lists every task that is not closed, by priority', async () => {
  await renderTeamTasks();

  expect(listTaskTitles()).toEqual([
    'Refill paper',
    'Replace fuser',
    'Clean rollers',
  ]);
});

it('counts unassigned and active tasks', async () => {
  await renderTeamTasks();

  expect(screen.getByLabelText('Unassigned: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active: 2')).toBeOnTheScreen();
});

it('filters to unassigned tasks', async () => {
  await renderTeamTasks();

  await pressButton('Unassigned');

  expect(listTaskTitles()).toEqual(['Replace fuser']);
});

it.each([
  ['Assignee', 'Tess Novak', 'Clean rollers'],
  ['Priority', 'High', 'Refill paper'],
])('filters by %s', async (filterName, option, expectedTitle) => {
  await renderTeamTasks();

  await pressButton(filterName);
  await pressControl('radio', option);

  expect(listTaskTitles()).toEqual([expectedTitle]);
});

it('replaces the Unassigned filter when an assignee is chosen', async () => {
  await renderTeamTasks();
  await pressButton('Unassigned');

  await pressButton('Assignee');
  await pressControl('radio', 'Tess Novak');

  expect(listTaskTitles()).toEqual(['Clean rollers']);
});

it('disables Assign and New task while offline and says why', async () => {
  await renderTeamTasks();

  disconnectNetwork();

  await screen.findByText('Connect to create or assign tasks');
  expect(
    screen.getByRole('button', { name: 'Assign Replace fuser' }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New task' })).toBeDisabled();
});
