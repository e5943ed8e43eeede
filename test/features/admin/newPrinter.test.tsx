/** Adding a printer. */
import { screen } from '@testing-library/react-native';

import type { SettingsUpdate } from '../../../src/shared/api/types';
import {
  createOrganization,
  fillField,
  pressButton,
  pressControl,
  scanCode,
  waitForSynchronization,
} from '../../support';
import { openAdminList } from '../../support/admin';

async function openNewPrinter(settings: SettingsUpdate = {}) {
  const organization = await createOrganization(settings);
  const kiosk = await organization.createKiosk();
  await openAdminList(organization.admin, 'Printers');
  await pressButton('Add printer');
  await fillField('Name', 'Gym Mono 1');
  await fillField('Model', 'HP M611');
  await fillField('Serial', ' ab-12 ');
  return { organization, kiosk };
}

async function chooseKiosk(name: string) {
  await pressButton('Kiosk');
  await pressControl('radio', name);
}

it('lists a new printer with its kiosk and trimmed serial', async () => {
  const { kiosk } = await openNewPrinter();
  await chooseKiosk(kiosk.name);

  await pressButton('Add printer');

  expect(
    await screen.findByLabelText('Gym Mono 1 · Library Kiosk · ab-12 · OK'),
  ).toBeOnTheScreen();
});

it('shows a duplicate serial as a field error', async () => {
  const { organization } = await openNewPrinter();
  await organization.createPrinter({ serial: 'AB-12' });

  await pressButton('Add printer');

  expect(
    await screen.findByText('Another printer already has this serial.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();
});

it('shows a kiosk that was deleted meanwhile as a field error', async () => {
  const { organization, kiosk } = await openNewPrinter();
  await chooseKiosk(kiosk.name);
  await waitForSynchronization();
  await organization.admin.api.delete(`/admin/kiosks/${kiosk.id}`);

  await pressButton('Add printer');

  expect(await screen.findByText(/^This was removed/)).toBeOnTheScreen();
  expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();
});

it('keeps the typed text while a kiosk is added from the picker', async () => {
  await openNewPrinter();
  await pressButton('Kiosk');
  await pressButton('Add kiosk');
  await fillField('Location', 'Sports Hall');
  await fillField('Name', 'Gym Kiosk');
  await pressButton('Add kiosk');

  await chooseKiosk('Gym Kiosk');
  await pressButton('Add printer');

  expect(await screen.findByText('ab-12 · Gym Kiosk')).toBeOnTheScreen();
});

it('fills in the serial from a scanned label', async () => {
  await openNewPrinter();

  await pressButton('Scan the serial');
  await scanCode('CN-4471');

  expect(await screen.findByDisplayValue('CN-4471')).toBeOnTheScreen();
  expect(screen.queryByTestId('scanner-view')).not.toBeOnTheScreen();
});

it('has no scan button without the scanner feature', async () => {
  await openNewPrinter({ features: [] });

  expect(screen.queryByLabelText('Scan the serial')).not.toBeOnTheScreen();
});
