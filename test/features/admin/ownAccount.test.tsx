/** An admin edits their own account. */
import { screen } from '@testing-library/react-native';

import {
  createOrganization,
  fillField,
  pressButton,
  pressControl,
} from '../../support';
import { openAdminForm } from '../../support/admin';

const LAST_ADMIN_TEXT = /Give someone else that role first/;

async function openOwnAccount() {
  const organization = await createOrganization();
  await openAdminForm(organization.admin, 'Users', 'Ada Brandt');
  return organization;
}

async function changeOwnRole() {
  await pressControl('radio', 'Team lead');
  await pressButton('Save changes');
  await pressButton('Change my role');
}

it('renames the own account without a confirmation', async () => {
  await openOwnAccount();
  await fillField('Name', 'Ada Lind');

  await pressButton('Save changes');

  expect(await screen.findByText('Ada Lind (you)')).toBeOnTheScreen();
});

it('explains why the last admin cannot change their role', async () => {
  await openOwnAccount();

  await changeOwnRole();

  expect(await screen.findByText(LAST_ADMIN_TEXT)).toBeOnTheScreen();
});

it.each(['Disable', 'Delete'])(
  'explains why %s is refused for the last admin',
  async action => {
    await openOwnAccount();

    await pressButton(`${action} user`);
    await pressButton(action);

    expect(await screen.findByText(LAST_ADMIN_TEXT)).toBeOnTheScreen();
  },
);

it('returns to Settings after the admin gives up the role', async () => {
  const organization = await openOwnAccount();
  await organization.createUser({ role: 'admin' });

  await changeOwnRole();

  await screen.findByText('Role changed');
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Admin' })).not.toBeOnTheScreen();
});

it('ends access after the admin disables their own account', async () => {
  const organization = await openOwnAccount();
  await organization.createUser({ role: 'admin' });
  await pressButton('Disable user');
  await screen.findByText('You lose your own access to Platen');

  await pressButton('Disable');

  expect(
    await screen.findByText('Your account is not authorized for this app'),
  ).toBeOnTheScreen();
});
