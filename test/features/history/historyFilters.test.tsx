import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import {
  disconnectNetwork,
  pickDate,
  pressButton,
  proxy,
  waitForSynchronization,
} from '../../support';
import {
  createTeamWithHistory,
  getTaskTitles,
  renderHistory,
  selectFilter,
} from './historySteps';

let team: Awaited<ReturnType<typeof createTeamWithHistory>>;

beforeEach(async () => {
  team = await createTeamWithHistory();
  await renderHistory(team.lead);
});

it('filters by printer', async () => {
  await selectFilter('Printer', 'Gym Mono 1');

  await proxy.waitForRequest(`GET /tasks?printerId=${team.printer.id}`);
  await waitForSynchronization();
  expect(getTaskTitles()).toEqual(['Own job']);
});

it('filters the cached tasks while offline', async () => {
  disconnectNetwork();

  await selectFilter('Whose tasks', 'Mine');

  expect(getTaskTitles()).toEqual(['Team job']);
});

it('adds only the closing tasks that match the filter', async () => {
  const { organization, printer } = team;
  await selectFilter('Printer', 'Gym Mono 1');

  await organization.createTask({ title: 'Other job', status: 'cancelled' });
  await organization.createTask({
    title: 'New job',
    printerId: printer.id,
    status: 'cancelled',
  });

  await waitFor(() => expect(getTaskTitles()).toEqual(['New job', 'Own job']));
});

it('includes the current day in Last 7 days', async () => {
  await selectFilter('Dates', 'Last 7 days');

  await proxy.waitForRequest('GET /tasks?closedFrom=');
  await waitForSynchronization();
  expect(getTaskTitles()).toEqual(['Team job', 'Own job']);
});

it('restores the list when filters without a match are cleared', async () => {
  await selectFilter('Dates', 'Last month');
  await screen.findByText('Nothing matches');

  await pressButton('Clear filters');

  expect(getTaskTitles()).toEqual(['Team job', 'Own job']);
});

it('requests whole local days for a custom range', async () => {
  await selectFilter('Dates', 'Custom range');

  await pressButton('From');
  await pickDate(new Date(2024, 2, 4, 15, 30));
  await pressButton('To');
  await pickDate(new Date(2024, 2, 10, 8, 0));
  await pressButton('Show tasks');

  const closedFrom = moment('2024-03-04').toISOString();
  const closedTo = moment('2024-03-11').toISOString();
  await proxy.waitForRequest(
    `GET /tasks?closedFrom=${closedFrom}&closedTo=${closedTo}`,
  );
  expect(
    screen.getByLabelText('Dates: Mar 4, 2024 – Mar 10, 2024'),
  ).toBeOnTheScreen();
});
