/** Taking an available task, losing the race for it, and the task limit. */
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createTeam, openTab, pressButton, proxy, renderApp } from '../support';

it('moves a taken task from Available to My Tasks as assigned', async () => {
  const { organization, technician } = await createTeam({ selfClaim: true });
  await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);
  await openTab('Available');

  await pressButton('Take Replace fuser');

  expect(await screen.findByText('No tasks to take')).toBeOnTheScreen();
  await openTab('My Tasks');
  expect(
    await screen.findByRole('button', { name: /^Replace fuser/ }),
  ).toHaveTextContent(/Assigned/);
});

it('tells the loser of two simultaneous claims that the task is taken', async () => {
  const { organization, lead, technician } = await createTeam();
  const otherTechnician = await organization.createUser({ role: 'technician' });
  const task = await organization.createTask({ title: 'Replace fuser' });
  await renderApp(technician);
  await openTab('Available');
  const releaseClaim = proxy.holdRequests('POST /tasks/:id/claim');

  await pressButton('Take Replace fuser');
  await proxy.waitForRequest('POST /tasks/:id/claim');
  await otherTechnician.performTaskAction(task, 'claim');
  releaseClaim();

  expect(
    await screen.findByText('Already taken by another technician'),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Replace fuser')).not.toBeOnTheScreen(),
  );
  expect(await lead.fetchTask(task)).toMatchObject({
    assigneeId: otherTechnician.id,
  });
});

it('refuses a sixth task at a limit of five and leaves it open', async () => {
  const { organization, lead, technician } = await createTeam({
    maxActivePerTech: 5,
  });
  const task = await organization.createTask({ title: 'Replace fuser' });
  await Promise.all(
    range(5).map(() =>
      organization.createTask({
        printerId: task.printerId,
        assignee: technician,
      }),
    ),
  );
  await renderApp(technician);
  await openTab('Available');

  await pressButton('Take Replace fuser');

  expect(await screen.findByText('Task limit reached')).toBeOnTheScreen();
  expect(screen.getByText('Replace fuser')).toBeOnTheScreen();
  expect(await lead.fetchTask(task)).toMatchObject({ status: 'open' });
});
