import { screen, waitFor } from '@testing-library/react-native';

import {
  completeHostedPage,
  createAccountWithoutMembership,
  createOrganization,
  device,
  disconnectNetwork,
  launchApp,
  pressButton,
  proxy,
  signInThroughHostedPage,
  stopApp,
} from '../../support';

const SIGN_IN_LABEL = 'Sign in with your organization';

it('opens My Tasks after sign-in with a mailed code', async () => {
  const { admin } = await createOrganization();
  await launchApp();

  await signInThroughHostedPage(admin.email);

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('shows no error when the user closes the hosted page', async () => {
  await launchApp();

  await pressButton(SIGN_IN_LABEL);

  await waitFor(() =>
    expect(device.authBrowser.openAuthSession).toHaveBeenCalled(),
  );
  await screen.findByRole('button', { name: SIGN_IN_LABEL, busy: false });
  expect(screen.queryByText(/did not finish/)).not.toBeOnTheScreen();
});

it('does not exchange the code of a redirect with another state', async () => {
  device.authBrowser.openAuthSession.mockResolvedValue(
    `${device.authBrowser.redirectUri}?code=abc&state=other`,
  );
  await launchApp();

  await pressButton(SIGN_IN_LABEL);

  expect(await screen.findByText(/Sign-in did not finish/)).toBeOnTheScreen();
  expect(proxy.countRequests('POST /auth/token')).toBe(0);
});

it('finishes sign-in when the redirect launches the app', async () => {
  const { admin } = await createOrganization();
  await launchApp();
  await pressButton(SIGN_IN_LABEL);
  await waitFor(() =>
    expect(device.authBrowser.openAuthSession).toHaveBeenCalled(),
  );
  const [authorizationUrl = ''] =
    device.authBrowser.openAuthSession.mock.lastCall ?? [];
  await stopApp();

  device.authBrowser.getLaunchUrl.mockResolvedValue(
    await completeHostedPage(authorizationUrl, admin.email),
  );
  await launchApp();

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('disables sign-in and says why without a network', async () => {
  await launchApp();

  disconnectNetwork();

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeDisabled();
});

it('loads the profile on Retry after the first request fails', async () => {
  const { admin } = await createOrganization();
  const restoreRequests = proxy.failRequests('GET /me');
  await launchApp(admin);
  await screen.findByText('Could not load your account');
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});

it('returns to Sign-in when an account without a membership signs out', async () => {
  await launchApp(await createAccountWithoutMembership());

  await pressButton('Sign out');

  expect(await screen.findByText(SIGN_IN_LABEL)).toBeOnTheScreen();
});

it('reports on Check again that the account still has no access', async () => {
  await launchApp(await createAccountWithoutMembership());

  await pressButton('Check again');

  expect(
    await screen.findByText('You do not have access yet.'),
  ).toBeOnTheScreen();
});

it('opens the app on Check again after an admin adds the account', async () => {
  const organization = await createOrganization();
  const account = await createAccountWithoutMembership();
  await launchApp(account);
  await screen.findByText('Your account is not authorized for this app');
  await organization.createUser({ email: account.email });

  await pressButton('Check again');

  expect(await screen.findByText('No tasks assigned to you')).toBeOnTheScreen();
});
