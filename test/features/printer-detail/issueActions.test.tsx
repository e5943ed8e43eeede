import { screen } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  pressButton,
  proxy,
} from '../../support';
import { renderPrinterDetail } from '../../support/printers';

const ISSUE_ACTIONS = /^(Create task|Create one task|Dismiss)/;

async function renderTwoIssues(role: 'lead' | 'technician' = 'lead') {
  const team = await createTeam();
  const { organization } = team;
  const printer = await organization.createPrinter();
  const jam = await organization.reportIssue(printer, { summary: 'Paper jam' });
  await organization.reportIssue(printer, { summary: 'Door is loose' });
  await renderPrinterDetail(team[role], printer);
  const linkJam = () =>
    organization.createTask({
      printerId: printer.id,
      issueIds: [jam.id],
      description: 'Bring a roller.',
    });
  return { linkJam };
}

it('prefills a new task from one issue', async () => {
  await renderTwoIssues();

  await pressButton('Create task · Paper jam');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Paper jam');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Paper jam',
  );
});

it('links several issues to one task', async () => {
  await renderTwoIssues();

  await pressButton('Create one task for 2 issues');
  await pressButton('Create task');

  expect(await screen.findAllByText(/^Task #\d+$/)).toHaveLength(2);
  expect(proxy.countRequests('POST /tasks')).toBe(1);
});

it('opens the task of a linked issue', async () => {
  const { linkJam } = await renderTwoIssues();
  const task = await linkJam();

  await pressButton(`Task #${task.taskNumber}`);

  expect(await screen.findByText('Bring a roller.')).toBeOnTheScreen();
});

it('dismisses an issue after confirmation', async () => {
  await renderTwoIssues();

  await pressButton('Dismiss · Paper jam');
  await pressButton('Dismiss issue');

  expect(await screen.findByText('Open issues · 1')).toBeOnTheScreen();
  expect(screen.getByText('Door is loose')).toBeOnTheScreen();
});

it('keeps an issue whose dismissal is cancelled', async () => {
  await renderTwoIssues();

  await pressButton('Dismiss · Paper jam');
  await pressButton('Cancel');

  expect(screen.getByText('Open issues · 2')).toBeOnTheScreen();
  expect(proxy.countRequests('POST /issues/:id/dismiss')).toBe(0);
});

it('explains a refused dismissal and shows the task that linked the issue', async () => {
  const { linkJam } = await renderTwoIssues();
  proxy.socket.withholdEvents();
  const task = await linkJam();

  await pressButton('Dismiss · Paper jam');
  await pressButton('Dismiss issue');

  expect(
    await screen.findByText(/already resolved or linked/),
  ).toBeOnTheScreen();
  expect(await screen.findByText(`Task #${task.taskNumber}`)).toBeOnTheScreen();
});

it('offers no issue action without manage_tasks', async () => {
  await renderTwoIssues('technician');

  expect(screen.getByText('Paper jam')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: ISSUE_ACTIONS })).toBeNull();
});

it('disables the issue actions while offline and says why', async () => {
  await renderTwoIssues();

  disconnectNetwork();

  expect(
    screen.getAllByRole('button', { name: ISSUE_ACTIONS, disabled: true }),
  ).toHaveLength(5);
  expect(screen.getByText(/^Connect to make changes/)).toBeOnTheScreen();
});
