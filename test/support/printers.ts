/** Steps that lead to the Printers tab's screens. */
import { screen } from '@testing-library/react-native';

import type { FixtureAccount } from '../../dev/fixtures/fixtureUser';
import { renderApp } from './app';
import { openTab, pressButton } from './interactions';

export async function renderPrinters(user: FixtureAccount): Promise<void> {
  await renderApp(user);
  await openTab('Printers');
}

/** Opens the printer's detail, and waits for its issues and tasks. */
export async function renderPrinterDetail(
  user: FixtureAccount,
  printer: { name: string },
): Promise<void> {
  await renderPrinters(user);
  await pressButton(new RegExp(`^${printer.name}`));
  await screen.findByText(/^(Last reading|No readings yet)/);
}

export async function renderScanner(user: FixtureAccount): Promise<void> {
  await renderPrinters(user);
  await pressButton('Scan a printer’s label');
}
