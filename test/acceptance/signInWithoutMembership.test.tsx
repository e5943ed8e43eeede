import { screen } from '@testing-library/react-native';

import {
  createAccountWithoutMembership,
  launchApp,
  proxy,
  signInThroughHostedPage,
} from '../support';

it('shows the not-authorized message and loads no data for an account without a membership', async () => {
  const account = await createAccountWithoutMembership();
  await launchApp();

  await signInThroughHostedPage(account.email);

  expect(
    await screen.findByText('Your account is not authorized for this app'),
  ).toBeOnTheScreen();
  expect(proxy.countRequests('GET /tasks')).toBe(0);
  expect(proxy.countRequests('GET /printers')).toBe(0);
});
