import { screen, waitFor } from '@testing-library/react-native';

import { createTeam, launchApp, renderApp, stopApp } from '../support';

it('removes the Available tab when the app is reopened after self-claim is disabled', async () => {
  const { organization, technician } = await createTeam();
  await renderApp(technician);
  await screen.findByRole('tab', { name: /^Available/ });
  await stopApp();

  await organization.updateSettings({ selfClaim: false });
  await launchApp();

  await screen.findByRole('tab', { name: /^My Tasks/ });
  await waitFor(() =>
    expect(
      screen.queryByRole('tab', { name: /^Available/ }),
    ).not.toBeOnTheScreen(),
  );
});

it('returns forbidden for a direct claim call when self-claim is disabled', async () => {
  const { organization, technician } = await createTeam({ selfClaim: false });
  const { id, version } = await organization.createTask();

  const claim = technician.api.post(`/tasks/${id}/claim`, { version });

  await expect(claim).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});
