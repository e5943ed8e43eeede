/** Urgent work comes first. */
import { screen } from '@testing-library/react-native';

import { createTeam, renderApp } from '../support';

it('lists an urgent task before an older normal task', async () => {
  const { organization, technician } = await createTeam();
  await organization.createTask({
    title: 'Clean rollers',
    priority: 'normal',
    assignee: technician,
  });
  await organization.createTask({
    title: 'Replace fuser',
    priority: 'urgent',
    assignee: technician,
  });

  await renderApp(technician);

  const [firstTitle, secondTitle] = screen.getAllByText(
    /Clean rollers|Replace fuser/,
  );
  expect(firstTitle).toHaveTextContent('Replace fuser');
  expect(secondTitle).toHaveTextContent('Clean rollers');
});
