import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createOrganization,
  disconnectNetwork,
  pressButton,
  pressControl,
  scanCode,
  setAppState,
} from '../../support';
import { renderScanner } from '../../support/printers';

let organization: Awaited<ReturnType<typeof createOrganization>>;

beforeEach(async () => {
  organization = await createOrganization();
  await organization.createPrinter({ name: 'Gym Mono 1', serial: 'AB-12' });
  await organization.createPrinter({ name: 'Law Mono 1', serial: 'AB-123' });
  await renderScanner(organization.admin);
  await screen.findByTestId('scanner-view');
});

it('opens the printer with the scanned serial, regardless of case and padding', async () => {
  await scanCode(' ab-12\n');

  expect(await screen.findByLabelText('Serial: AB-12')).toBeOnTheScreen();
  expect(
    screen.queryByTestId('scanner-view', { includeHiddenElements: true }),
  ).toBeNull();
});

it('opens the scanned printer while offline', async () => {
  disconnectNetwork();

  await scanCode('AB-123');

  expect(await screen.findByLabelText('Serial: AB-123')).toBeOnTheScreen();
});

it('shows a code that is no serial of the organization', async () => {
  await scanCode('ZZ-99');

  expect(screen.getByText('No printer has this serial')).toBeOnTheScreen();
  expect(screen.getByText('ZZ-99')).toBeOnTheScreen();
});

it('searches the printers for an unknown code', async () => {
  await scanCode('123');

  await pressButton('Search printers');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('123');
  expect(screen.queryByText('Gym Mono 1')).toBeNull();
});

it('continues to scan after an unknown code', async () => {
  await scanCode('ZZ-99');

  await scanCode('AB-12');

  expect(await screen.findByLabelText('Serial: AB-12')).toBeOnTheScreen();
});

it('does not alternate between two unknown codes on one label', async () => {
  await scanCode('ZZ-98');
  await scanCode('ZZ-99');

  await scanCode('ZZ-98');

  expect(screen.getByText('ZZ-99')).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await pressControl('switch', 'Flashlight');

  expect(screen.getByTestId('scanner-view')).toHaveProp('isTorchOn', true);
  expect(screen.getByRole('switch', { name: 'Flashlight' })).toBeChecked();
});

it('deactivates the camera in the background', () => {
  setAppState('background');

  expect(screen.getByTestId('scanner-view')).toHaveProp('isActive', false);
});

it('reactivates the camera in the foreground', () => {
  setAppState('background');

  setAppState('active');

  expect(screen.getByTestId('scanner-view')).toHaveProp('isActive', true);
});

it('starts the camera again on Retry after it failed', async () => {
  fireEvent(screen.getByTestId('scanner-view'), 'error', new Error('in use'));
  await screen.findByText('The camera is not available');

  await pressButton('Retry');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});

it('removes the scanner and its button when the feature is turned off', async () => {
  await organization.updateSettings({ features: [] });

  await waitFor(() =>
    expect(screen.queryByTestId('scanner-view')).not.toBeOnTheScreen(),
  );
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
});
