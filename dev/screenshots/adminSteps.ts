/** Steps that lead to the admin's screens. */
import type { FixtureAccount } from '../fixtures/fixtureUser';
import type { ScenarioContext } from './scenario';

/** Opens Admin, by default in the seeded organization. */
export async function openAdmin(
  { openApp, pressButton }: ScenarioContext,
  admin: FixtureAccount | string = 'robin@northfield.example',
): Promise<void> {
  await openApp(admin);
  await pressButton('Settings');
  await pressButton('Admin');
}
