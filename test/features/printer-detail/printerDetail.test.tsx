import { screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  createOrganization,
  createTeam,
  disconnectNetwork,
  pressButton,
  proxy,
} from '../../support';
import { renderPrinterDetail, renderPrinters } from '../../support/printers';

async function createTeamWithPrinter() {
  const team = await createTeam({ features: ['issue_reporting'] });
  return { ...team, printer: await team.organization.createPrinter() };
}

it('shows the model, serial, status and kiosk', async () => {
  const organization = await createOrganization();
  const kiosk = await organization.createKiosk({
    notes: 'Key is at the desk.',
  });
  const printer = await organization.createPrinter({ kioskId: kiosk.id });

  await renderPrinterDetail(organization.admin, printer);

  for (const text of [
    printer.model,
    printer.serial,
    'OK',
    kiosk.name,
    kiosk.location,
    'Key is at the desk.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a new reading, with Not reported for its unknown level', async () => {
  const { organization, technician, printer } = await createTeamWithPrinter();
  await renderPrinterDetail(technician, printer);

  await organization.sendReading(printer, {
    supplies: [{ type: 'toner', level: 62, maxCapacity: 100 }],
    trays: [{ level: -2, maxCapacity: 500 }],
  });

  expect(await screen.findByText(/^Last reading: /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Toner: 62%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paper: Not reported')).toBeOnTheScreen();
});

it('returns to OK with a service date when the linked task is completed', async () => {
  const { organization, lead, technician, printer } =
    await createTeamWithPrinter();
  const issue = await organization.reportIssue(printer);
  const task = await organization.createTask({
    printerId: printer.id,
    issueIds: [issue.id],
    assignee: technician,
    status: 'in_progress',
  });
  await renderPrinterDetail(lead, printer);

  const { completedAt } = await technician.performTaskAction(task, 'complete', {
    resolution: 'Cleared the jam.',
  });

  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
  expect(screen.getByText('OK')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      `Last serviced: ${moment(completedAt).format('MMM D')}`,
    ),
  ).toBeOnTheScreen();
});

it('opens a recent task', async () => {
  const { organization, lead, printer } = await createTeamWithPrinter();
  await organization.createTask({
    printerId: printer.id,
    title: 'Update firmware',
    description: 'Use the USB stick.',
  });
  await renderPrinterDetail(lead, printer);

  await pressButton(/^Update firmware/);

  expect(await screen.findByText('Use the USB stick.')).toBeOnTheScreen();
});

it('shows no task of another user without view_team_tasks', async () => {
  const { organization, lead, technician, printer } =
    await createTeamWithPrinter();
  const issue = await organization.reportIssue(printer);
  const task = await organization.createTask({
    printerId: printer.id,
    issueIds: [issue.id],
    assignee: lead,
  });

  await renderPrinterDetail(technician, printer);

  expect(screen.getByText('In a task')).toBeOnTheScreen();
  expect(screen.getByText('No tasks of yours yet')).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(`#${task.taskNumber}`))).toBeNull();
});

it('opens the printer form from Edit printer', async () => {
  const { admin, printer } = await createTeamWithPrinter();
  await renderPrinterDetail(admin, printer);

  await pressButton('More actions');
  await pressButton('Edit printer');

  expect(await screen.findByDisplayValue(printer.serial)).toBeOnTheScreen();
});

it('offers a lead New task but not Edit printer', async () => {
  const { lead, printer } = await createTeamWithPrinter();
  await renderPrinterDetail(lead, printer);

  await pressButton('More actions');

  expect(await screen.findByText('New task')).toBeOnTheScreen();
  expect(screen.queryByText('Edit printer')).toBeNull();
});

it('offers no new task or issue once the printer is retired', async () => {
  const { admin, lead, printer } = await createTeamWithPrinter();
  await renderPrinterDetail(lead, printer);

  await admin.api.patch(`/admin/printers/${printer.id}`, { retired: true });

  expect(await screen.findByText('This printer is retired')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /More actions|Report issue/ }),
  ).toBeNull();
});

it('explains a deletion and leads back to the list', async () => {
  const { admin, technician, printer } = await createTeamWithPrinter();
  await renderPrinterDetail(technician, printer);

  await admin.api.delete(`/admin/printers/${printer.id}`);
  await screen.findByText('This printer was deleted');
  await pressButton('Go back');

  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
});

it('loads the issues on Retry after a failed load', async () => {
  const { technician } = await createTeamWithPrinter();
  await renderPrinters(technician);
  const removeFailure = proxy.failRequests(
    'GET /printers/:id',
    429,
    'rate_limited',
  );
  await pressButton(/^Library Mono 1/);
  await screen.findByText('Could not load issues and tasks');

  removeFailure();
  await pressButton('Retry');

  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
});

it('shows the cached row of an unopened printer while offline', async () => {
  const { technician, printer } = await createTeamWithPrinter();
  await renderPrinters(technician);

  disconnectNetwork();
  await pressButton(/^Library Mono 1/);

  expect(await screen.findByText(printer.serial)).toBeOnTheScreen();
  expect(screen.getByText(/^Connect to see/)).toBeOnTheScreen();
});
