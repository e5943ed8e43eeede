/** The API server of this Jest run, and the current test's proxy to it. */
import { FaultProxy } from '../../dev/fixtures/FaultProxy';
import {
  createFixtureOrganization,
  type OrganizationOptions,
} from '../../dev/fixtures/fixtureOrganization';
import { createUniqueEmail, getAccount } from '../../dev/fixtures/fixtureUser';

export const serverUrl = String(process.env.TEST_SERVER_URL);

export let proxy: FaultProxy;

export async function startProxy(): Promise<void> {
  proxy = await FaultProxy.start(serverUrl);
}

/** Creates an organization whose only record is its admin. */
export function createOrganization(options?: OrganizationOptions) {
  return createFixtureOrganization(serverUrl, options);
}

/** Creates an organization with one user of each role. */
export async function createTeam(options?: OrganizationOptions) {
  const organization = await createOrganization(options);
  const [lead, technician] = await Promise.all([
    organization.createUser({ role: 'lead', displayName: 'Leo Marsh' }),
    organization.createUser(),
  ]);
  return { organization, admin: organization.admin, lead, technician };
}

export async function createAccountWithoutMembership() {
  const account = getAccount(serverUrl, createUniqueEmail());
  // The server creates the account with its first session.
  await account.createTokens();
  return account;
}
