import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { usePrinterStore } from '../../../src/shared/store/printerStore';
import { mergeRows } from '../../../src/shared/store/versionedTable';
import {
  createOrganization,
  createTeam,
  disconnectNetwork,
  launchApp,
  openTab,
  pressButton,
  proxy,
  restartApp,
} from '../../support';
import { renderPrinters } from '../../support/printers';

it('counts printers and their kiosks in the header', async () => {
  const organization = await createOrganization();
  const kiosk = await organization.createKiosk();
  await organization.createPrinter({ kioskId: kiosk.id });
  await organization.createPrinter({ kioskId: kiosk.id });
  await organization.createPrinter();

  await renderPrinters(organization.admin);

  expect(await screen.findByText('3 printers at 1 kiosk')).toBeOnTheScreen();
});

it('moves a printer to Needs attention when its kiosk reports low toner', async () => {
  const { organization, technician } = await createTeam();
  const printer = await organization.createPrinter();
  await renderPrinters(technician);

  await organization.sendReading(printer, {
    supplies: [{ type: 'toner', level: 300, maxCapacity: 6000 }],
  });

  expect(await screen.findByText('Needs attention · 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Toner: Low · 5%')).toBeOnTheScreen();
});

it('marks an offline printer under Needs attention', async () => {
  const organization = await createOrganization();
  const printer = await organization.createPrinter();
  await organization.sendReading(printer, { stateReasons: ['offline'] });

  await renderPrinters(organization.admin);

  expect(await screen.findByText('Needs attention · 1')).toBeOnTheScreen();
  expect(screen.getByText('Offline · No kiosk')).toBeOnTheScreen();
});

it('renders only the changed row after an event', async () => {
  const organization = await createOrganization();
  await organization.createPrinter({ name: 'Arts Color 1' });
  const { id } = await organization.createPrinter({ name: 'Gym Mono 1' });
  await renderPrinters(organization.admin);
  // React creates a new props object each time that it renders an element.
  const initialProps = (await screen.findByText('Arts Color 1')).props;

  await organization.admin.api.patch(`/admin/printers/${id}`, {
    name: 'Gym Mono 2',
  });

  await screen.findByText('Gym Mono 2');
  expect(screen.getByText('Arts Color 1').props).toBe(initialProps);
});

it('mounts only the first rows of 5,000 printers', async () => {
  const organization = await createOrganization();
  const printer = await organization.createPrinter();
  await renderPrinters(organization.admin);
  const copies = range(4999).map(index => ({ ...printer, id: `${index}` }));

  act(() => usePrinterStore.setState(table => mergeRows(table, copies)));

  expect(screen.getByText('5,000 printers')).toBeOnTheScreen();
  expect(screen.getAllByText(printer.name).length).toBeLessThan(30);
});

it('shows cached printers after a start without a network', async () => {
  const organization = await createOrganization();
  await organization.createPrinter({ name: 'Arts Color 1' });
  await renderPrinters(organization.admin);

  disconnectNetwork();
  await restartApp();
  await openTab('Printers');

  expect(await screen.findByText('Arts Color 1')).toBeOnTheScreen();
  expect(screen.getByText('Offline, showing last update')).toBeOnTheScreen();
});

it('loads the printers on Retry after a failed first load', async () => {
  const organization = await createOrganization();
  await organization.createPrinter({ name: 'Arts Color 1' });
  const removeFailure = proxy.failRequests(
    'GET /printers',
    429,
    'rate_limited',
  );
  await launchApp(organization.admin);
  await screen.findByRole('button', { name: 'Retry' });
  await openTab('Printers');
  await screen.findByText('Could not load printers');

  removeFailure();
  await pressButton('Retry');

  expect(await screen.findByText('Arts Color 1')).toBeOnTheScreen();
});

it('leads an admin from the empty list to the printer form', async () => {
  const organization = await createOrganization();
  await renderPrinters(organization.admin);

  await pressButton('Add printer');

  expect(await screen.findByLabelText('Model')).toBeOnTheScreen();
});

it('offers no Add printer without manage_organization', async () => {
  const { lead } = await createTeam();

  await renderPrinters(lead);

  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add printer' })).toBeNull();
});
