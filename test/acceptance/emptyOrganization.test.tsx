import { screen } from '@testing-library/react-native';

import { createUniqueEmail } from '../../dev/fixtures/fixtureUser';
import {
  createOrganization,
  fillField,
  openTab,
  pressButton,
  pressControl,
  signInThroughHostedPage,
} from '../support';
import { openAdmin } from '../support/admin';

async function completeSetupGuide(leadEmail: string) {
  await pressButton('Add your first kiosk');
  await fillField('Name', 'Gym Kiosk');
  await fillField('Location', 'Sports Hall');
  await pressButton('Add kiosk');

  await pressButton('Add your first printer');
  await fillField('Name', 'Gym Mono 1');
  await fillField('Model', 'HP M611');
  await fillField('Serial', 'AB-12');
  await pressButton('Kiosk');
  await pressControl('radio', 'Gym Kiosk');
  await pressButton('Add printer');

  await pressButton('Invite your team');
  await fillField('Name', 'Leo Marsh');
  await fillField('Email', leadEmail);
  await pressControl('radio', 'Team lead');
  await pressButton('Send invitation');
  await screen.findByLabelText('Users: 2');
}

it('lists a lead’s first task in Available after the admin sets up an empty organization', async () => {
  const { admin } = await createOrganization();
  const leadEmail = createUniqueEmail();
  await openAdmin(admin);
  await completeSetupGuide(leadEmail);
  await pressButton('Back');
  await pressButton('Sign out');

  await signInThroughHostedPage(leadEmail);
  await openTab('Team');
  await pressButton('New task');
  await pressButton('Printer');
  await pressControl('radio', 'Gym Mono 1');
  await fillField('Title', 'Replace fuser');
  await pressButton('Create task');
  await openTab('Available');

  expect(
    await screen.findByRole('button', { name: 'Take Replace fuser' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Gym Mono 1')).toBeOnTheScreen();
  expect(screen.getByText('Sports Hall')).toBeOnTheScreen();
});
