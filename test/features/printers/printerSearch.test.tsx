import { screen } from '@testing-library/react-native';

import { createOrganization, fillField, pressButton } from '../../support';
import { renderPrinters } from '../../support/printers';

const SEARCH_LABEL = 'Name, serial or kiosk';

beforeEach(async () => {
  const organization = await createOrganization();
  const kiosk = await organization.createKiosk({ name: 'Café Kiosk' });
  await organization.createPrinter({
    name: 'Union Color 2',
    serial: 'AB-12',
    kioskId: kiosk.id,
  });
  await organization.createPrinter({ name: 'Gym Mono 1', serial: 'XY-90' });
  await renderPrinters(organization.admin);
});

it.each([
  ['name', 'UNION color'],
  ['serial', ' ab-12 '],
  ['kiosk', 'cafe'],
])(
  'finds a printer by %s regardless of case and accents',
  async (_field, query) => {
    await fillField(SEARCH_LABEL, query);

    expect(screen.getByText('Union Color 2')).toBeOnTheScreen();
    expect(screen.queryByText('Gym Mono 1')).toBeNull();
  },
);

it('restores the list when a search without a match is cleared', async () => {
  await fillField(SEARCH_LABEL, 'plotter');
  await screen.findByText('No printer matches');

  await pressButton('Clear search');

  expect(await screen.findByText('In service · 2')).toBeOnTheScreen();
});
