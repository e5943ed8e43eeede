/** The controls of Task Detail for each role and status. */
import { screen } from '@testing-library/react-native';

import { disconnectNetwork, pressButton } from '../../support';
import { renderTaskDetail } from '../../support/taskDetail';

const SCREEN_CONTROLS = [
  'Add note',
  'Take',
  'Assign',
  'Start',
  'Resume',
  'Pause',
  'Complete',
  'More actions',
];
const MENU_CONTROLS = [
  'Reassign',
  'Change priority',
  'Edit task',
  'Release task',
  'Cancel task',
];

function filterVisibleButtons(names: string[]) {
  return names.filter(name => screen.queryByRole('button', { name }));
}

it.each([
  ['technician', 'open', ['Add note', 'Take']],
  ['technician', 'assigned', ['Add note', 'Start', 'More actions']],
  [
    'technician',
    'in_progress',
    ['Add note', 'Pause', 'Complete', 'More actions'],
  ],
  ['technician', 'paused', ['Add note', 'Resume', 'More actions']],
  ['technician', 'completed', []],
  ['technician', 'cancelled', []],
  ['lead', 'open', ['Add note', 'Take', 'Assign', 'More actions']],
  ['lead', 'in_progress', ['Add note', 'More actions']],
  ['admin', 'open', ['Add note', 'Take', 'Assign', 'More actions']],
] as const)(
  'gives the %s of a task that is %s the controls %j',
  async (viewer, status, expected) => {
    await renderTaskDetail({ viewer, status });

    expect(filterVisibleButtons(SCREEN_CONTROLS)).toEqual(expected);
  },
);

it.each([
  ['technician', 'in_progress', ['Release task']],
  ['lead', 'open', ['Change priority', 'Edit task', 'Cancel task']],
  ['lead', 'in_progress', MENU_CONTROLS],
  ['admin', 'paused', MENU_CONTROLS],
] as const)(
  'gives the %s of a task that is %s the menu %j',
  async (viewer, status, expected) => {
    await renderTaskDetail({ viewer, status });

    await pressButton('More actions');
    await screen.findByRole('heading', { name: 'More actions' });

    expect(filterVisibleButtons(MENU_CONTROLS)).toEqual(expected);
  },
);

it('offers a lead Assign but not Take when selfClaim is false', async () => {
  await renderTaskDetail({ viewer: 'lead', status: 'open', selfClaim: false });

  expect(filterVisibleButtons(['Take', 'Assign'])).toEqual(['Assign']);
});

it.each([
  ['Take', 'technician', 'open', 'Connect to take this task'],
  ['Assign', 'lead', 'open', 'Connect to assign this task'],
  [
    'Complete',
    'technician',
    'in_progress',
    'Connect to pause or complete this task',
  ],
] as const)(
  'disables %s while offline and says why',
  async (name, viewer, status, reason) => {
    await renderTaskDetail({ viewer, status });

    disconnectNetwork();

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add note' })).toBeEnabled();
  },
);
