import { screen, waitFor } from '@testing-library/react-native';

import { proxy, renderApp } from '../../support';
import {
  createTeamWithHistory,
  getTaskTitles,
  readHistoryCache,
  renderHistory,
  selectFilter,
} from './historySteps';

it('starts a technician on their own tasks', async () => {
  const { technician } = await createTeamWithHistory();

  await renderHistory(technician);

  expect(getTaskTitles()).toEqual(['Own job']);
  expect(screen.getByLabelText('Whose tasks: Mine')).toBeOnTheScreen();
});

it('offers no Mine / Everyone filter without view_team_tasks', async () => {
  const { technician } = await createTeamWithHistory({ features: [] });

  await renderHistory(technician);

  expect(getTaskTitles()).toEqual(['Own job']);
  expect(screen.queryByLabelText(/^Whose tasks/)).toBeNull();
});

it('removes the tasks of other users from the screen when view_team_tasks is lost', async () => {
  const { organization, technician } = await createTeamWithHistory();
  await renderHistory(technician);
  await selectFilter('Whose tasks', 'Everyone');
  await screen.findByText('Team job');
  proxy.holdRequests('GET /tasks');

  await organization.updateSettings({ features: [] });

  await waitFor(() => expect(getTaskTitles()).toEqual(['Own job']));
});

it('removes the tasks of other users from the cache when view_team_tasks is lost', async () => {
  const { admin, lead } = await createTeamWithHistory({ features: [] });
  await renderApp(lead);
  await waitFor(async () =>
    expect(await readHistoryCache(lead)).toContain('Tess Novak'),
  );
  proxy.holdRequests('GET /tasks');

  await admin.api.patch(`/admin/users/${lead.id}`, { role: 'technician' });

  await waitFor(async () =>
    expect(await readHistoryCache(lead)).not.toContain('Tess Novak'),
  );
  expect(await readHistoryCache(lead)).toContain('Leo Marsh');
});

it('shows the tasks of the team after a promotion to lead', async () => {
  const { admin, technician } = await createTeamWithHistory({ features: [] });
  await renderHistory(technician);

  await admin.api.patch(`/admin/users/${technician.id}`, { role: 'lead' });

  await waitFor(() => expect(getTaskTitles()).toEqual(['Team job', 'Own job']));
});
