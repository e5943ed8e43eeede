/** Cached data without a network or a reachable server. */
import { screen, waitFor } from '@testing-library/react-native';

import { waitUntil } from '../../../dev/processes/waitUntil';
import { usePrinterStore } from '../../../src/shared/store/printerStore';
import { useTaskStore } from '../../../src/shared/store/taskStore';
import {
  createTeam,
  disconnectNetwork,
  openTab,
  pressButton,
  proxy,
  renderApp,
  restartApp,
} from '../../support';

const OFFLINE_BANNER = 'Offline, showing last update';

describe('a cold start without a network', () => {
  beforeEach(async () => {
    const { organization, lead, technician } = await createTeam();
    const printer = await organization.createPrinter({ name: 'Annex Color 4' });
    await organization.reportIssue(printer, { summary: 'Cover is loose' });
    const task = await organization.createTask({
      title: 'Replace fuser',
      printerId: printer.id,
      assignee: technician,
    });
    await lead.addNote(task, 'Spare is in the van.');
    await renderApp(technician);
    await waitUntil(
      'cached task and printer details',
      () =>
        task.id in useTaskStore.getState().detailsById &&
        printer.id in usePrinterStore.getState().detailsById,
    );
    disconnectNetwork();
    await restartApp();
  });

  it('shows the cached task list under the banner', async () => {
    expect(await screen.findByText('Replace fuser')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('shows the cached printer list', async () => {
    await openTab('Printers');

    expect(await screen.findByText('Annex Color 4')).toBeOnTheScreen();
  });

  it('opens the detail of an own task that was never opened', async () => {
    await pressButton(/Replace fuser/);

    expect(await screen.findByText('Spare is in the van.')).toBeOnTheScreen();
  });

  it('opens the printer of an own task', async () => {
    await pressButton(/Replace fuser/);
    await pressButton(/Open printer Annex Color 4/);

    expect(await screen.findByText('Cover is loose')).toBeOnTheScreen();
  });
});

it('caches the printer of a task that is assigned while the app is open', async () => {
  const { organization, technician } = await createTeam();
  const printer = await organization.createPrinter({ name: 'Annex Color 4' });
  await organization.reportIssue(printer, { summary: 'Cover is loose' });
  await renderApp(technician);
  await organization.createTask({
    title: 'Replace fuser',
    printerId: printer.id,
    assignee: technician,
  });
  await waitUntil(
    'a cached printer detail',
    () => printer.id in usePrinterStore.getState().detailsById,
  );
  disconnectNetwork();

  await pressButton(/^Replace fuser/);
  await pressButton(/Open printer Annex Color 4/);

  expect(await screen.findByText('Cover is loose')).toBeOnTheScreen();
});

describe('an unreachable server', () => {
  beforeEach(async () => {
    const { technician } = await createTeam();
    await renderApp(technician);
    proxy.setReachable(false);
  });

  it('shows the banner although the device has a network', async () => {
    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('hides the banner when the server answers again', async () => {
    await screen.findByText(OFFLINE_BANNER);

    proxy.setReachable(true);

    await waitFor(() =>
      expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen(),
    );
  });
});
