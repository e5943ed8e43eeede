import { screen } from '@testing-library/react-native';

import {
  createTeam,
  disconnectNetwork,
  fillField,
  pressButton,
  proxy,
} from '../../support';
import { renderPrinterDetail } from '../../support/printers';

const SUMMARY_LABEL = 'What is wrong?';

async function enterReport(summary: string) {
  const { organization, technician } = await createTeam({
    features: ['issue_reporting'],
  });
  const printer = await organization.createPrinter();
  await organization.reportIssue(printer, { summary: 'Paper jam' });
  await renderPrinterDetail(technician, printer);
  await pressButton('Report issue');
  await fillField(SUMMARY_LABEL, summary);
}

it('adds a reported issue to the printer', async () => {
  await enterReport('  Tray 2 is cracked ');

  await pressButton('Send report');

  expect(await screen.findByText('Open issues · 2')).toBeOnTheScreen();
  expect(screen.getByText(/^App · /)).toBeOnTheScreen();
});

it('counts a repeated report on the open issue', async () => {
  await enterReport('paper JAM');

  await pressButton('Send report');

  expect(await screen.findByText('Added to an open issue')).toBeOnTheScreen();
  expect(screen.getByText('Open issues · 1')).toBeOnTheScreen();
});

it.each([
  ['Describe the issue in at least 3 characters.', ' a  '],
  ['Use at most 200 characters.', 'a'.repeat(201)],
])('shows "%s" and sends nothing', async (message, summary) => {
  await enterReport(summary);

  await pressButton('Send report');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(proxy.countRequests('POST /issues')).toBe(0);
});

it('keeps the summary when the server refuses the report', async () => {
  await enterReport('Tray 2 is cracked');
  proxy.failRequests('POST /issues', 422, 'quota_exceeded');

  await pressButton('Send report');

  expect(await screen.findByText(/^The limit is reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tray 2 is cracked')).toBeOnTheScreen();
});

it('keeps the summary when the sheet is closed and opened again', async () => {
  await enterReport('Tray 2 is cracked');

  await pressButton('Cancel');
  await pressButton('Report issue');

  expect(
    await screen.findByDisplayValue('Tray 2 is cracked'),
  ).toBeOnTheScreen();
});

it('disables Send report while offline and says why', async () => {
  await enterReport('Tray 2 is cracked');

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  expect(screen.getByText('Connect to send this report')).toBeOnTheScreen();
});

it('hides Report issue without the issue_reporting feature', async () => {
  const { organization, lead } = await createTeam();

  await renderPrinterDetail(lead, await organization.createPrinter());

  expect(screen.queryByRole('button', { name: 'Report issue' })).toBeNull();
});
