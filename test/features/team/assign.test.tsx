/** Assigning and reassigning a task from the Team tab. */
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  createTeam,
  disconnectNetwork,
  fillField,
  openTab,
  pressButton,
  pressControl,
  proxy,
  renderApp,
} from '../../support';

async function renderOpenTask() {
  const team = await createTeam({ selfClaim: false, maxActivePerTech: 1 });
  const task = await team.organization.createTask({ title: 'Replace fuser' });
  await renderApp(team.lead);
  await openTab('Team');
  return { ...team, task };
}

async function selectTechnician() {
  await pressButton('Assign Replace fuser');
  await pressControl('radio', 'Tess Novak');
}

it('assigns an open task to the chosen member', async () => {
  const { lead, technician, task } = await renderOpenTask();
  await selectTechnician();

  await pressButton('Assign to Tess Novak');

  await screen.findByText('Assigned to Tess Novak');
  expect(await lead.fetchTask(task)).toMatchObject({
    status: 'assigned',
    assigneeId: technician.id,
  });
});

it('reassigns a task from its assignee on the row', async () => {
  const { admin, lead, technician, task } = await renderOpenTask();
  await admin.performTaskAction(task, 'assign', { assigneeId: admin.id });
  await pressButton('Reassign Replace fuser, now with Ada Brandt');
  await pressControl('radio', 'Tess Novak');

  await pressButton('Assign to Tess Novak');

  await screen.findByText('Assigned to Tess Novak');
  expect(await lead.fetchTask(task)).toMatchObject({
    assigneeId: technician.id,
  });
});

it('disables a member who is at the limit', async () => {
  const { organization, technician } = await renderOpenTask();
  await organization.createTask({ assignee: technician });

  await pressButton('Assign Replace fuser');

  const row = await screen.findByRole('radio', { name: 'Tess Novak' });
  expect(row).toBeDisabled();
  expect(row).toHaveTextContent(/1 of 1 active.*At limit/);
});

it('shows the refusal when the member reached the limit meanwhile', async () => {
  const { organization, technician } = await renderOpenTask();
  await selectTechnician();
  await organization.createTask({ assignee: technician });

  await pressButton('Assign to Tess Novak');

  expect(await screen.findByText('Task limit reached')).toBeOnTheScreen();
  expect(await screen.findByText('At limit')).toBeOnTheScreen();
});

it('does not override an assignment made after the member was chosen', async () => {
  const { admin, task } = await renderOpenTask();
  await selectTechnician();
  await admin.performTaskAction(task, 'assign', { assigneeId: admin.id });
  await screen.findByText('Current');

  await pressButton('Assign to Tess Novak');

  await screen.findByText('This task changed; review and retry');
  expect(await admin.fetchTask(task)).toMatchObject({ assigneeId: admin.id });
});

it('loads the members on Retry after a failure', async () => {
  await renderOpenTask();
  const restoreRequests = proxy.failRequests('GET /users', 500, 'unexpected');
  await pressButton('Assign Replace fuser');
  await screen.findByText('Could not load the team');
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('Tess Novak')).toBeOnTheScreen();
});

it('searches a large team by name', async () => {
  const { organization } = await renderOpenTask();
  await Promise.all(
    range(5).map(index =>
      organization.createUser({ displayName: `Member ${index}` }),
    ),
  );
  await pressButton('Assign Replace fuser');

  await fillField('Search by name', 'NOVAK');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Tess Novak');
});

it('disables the confirmation when the connection drops', async () => {
  await renderOpenTask();
  await selectTechnician();

  disconnectNetwork();

  await screen.findByText('Connect to assign this task');
  expect(
    screen.getByRole('button', { name: 'Assign to Tess Novak' }),
  ).toBeDisabled();
});
