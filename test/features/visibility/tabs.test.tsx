import { screen } from '@testing-library/react-native';

import { createTeam, openTab, pressButton, renderApp } from '../../support';

it.each([
  ['technician', true, ['My Tasks', 'Available', 'Printers', 'History']],
  ['technician', false, ['My Tasks', 'Printers', 'History']],
  ['lead', true, ['My Tasks', 'Available', 'Team', 'Printers', 'History']],
  ['lead', false, ['My Tasks', 'Team', 'Printers', 'History']],
  ['admin', true, ['My Tasks', 'Available', 'Team', 'Printers', 'History']],
  ['admin', false, ['My Tasks', 'Team', 'Printers', 'History']],
] as const)(
  'gives role=%s with selfClaim=%s the tabs %j',
  async (role, selfClaim, expectedTitles) => {
    const team = await createTeam({ selfClaim });

    await renderApp(team[role]);

    const tabs = await screen.findAllByRole('tab');
    expect(tabs).toHaveLength(expectedTitles.length);
    expectedTitles.forEach((title, index) =>
      expect(tabs[index]).toHaveAccessibleName(title),
    );
  },
);

it.each([
  ['technician', true, true],
  ['technician', false, false],
  ['lead', true, true],
  ['lead', false, true],
  ['admin', true, true],
  ['admin', false, true],
] as const)(
  'gives role=%s with team_visibility=%s the Mine / Everyone filter: %s',
  async (role, hasFeature, isExpected) => {
    const team = await createTeam({
      features: hasFeature ? ['team_visibility'] : [],
    });
    await team.organization.createTask({
      title: 'Replace fuser',
      assignee: team[role],
      status: 'completed',
    });
    await renderApp(team[role]);

    await openTab('History');

    await screen.findByText('Replace fuser');
    expect(screen.queryByText(/^(Mine|Everyone)$/) !== null).toBe(isExpected);
  },
);

it.each([
  ['technician', false],
  ['lead', false],
  ['admin', true],
] as const)(
  'gives role=%s the Admin entry in Settings: %s',
  async (role, isExpected) => {
    const team = await createTeam();
    await renderApp(team[role]);

    await pressButton('Settings');

    await screen.findByText('Sign out');
    expect(screen.queryByRole('button', { name: 'Admin' }) !== null).toBe(
      isExpected,
    );
  },
);
