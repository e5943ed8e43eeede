/** Inviting, editing, disabling and deleting other users. */
import { screen } from '@testing-library/react-native';

import { createUniqueEmail } from '../../../dev/fixtures/fixtureUser';
import {
  createOrganization,
  createTeam,
  fillField,
  pressButton,
  pressControl,
  proxy,
} from '../../support';
import {
  fetchAdminRows,
  openAdminForm,
  openAdminList,
} from '../../support/admin';

async function openNewUser() {
  const { admin } = await createOrganization();
  await openAdminList(admin, 'Users');
  await pressButton('Add user');
  await fillField('Name', 'Ines Duarte');
  return admin;
}

async function openEditTechnician() {
  const team = await createTeam();
  await openAdminForm(team.admin, 'Users', 'Tess Novak');
  return team;
}

it('invites a user with a normalized email and the chosen role', async () => {
  const email = createUniqueEmail();
  await openNewUser();
  await fillField('Email', ` ${email.toUpperCase()} `);
  await pressControl('radio', 'Team lead');

  await pressButton('Send invitation');

  expect(
    await screen.findByText(`An invitation is on its way to ${email}`),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Ines Duarte · ${email} · Team lead`),
  ).toBeOnTheScreen();
});

it('rejects a malformed email without a request', async () => {
  await openNewUser();
  await fillField('Email', 'ines@');

  await pressButton('Send invitation');

  expect(
    await screen.findByText('Enter a valid email address.'),
  ).toBeOnTheScreen();
  expect(proxy.countRequests('POST /admin/users')).toBe(0);
});

it('shows an email that is in use as a field error', async () => {
  const admin = await openNewUser();
  await fillField('Email', admin.email);

  await pressButton('Send invitation');

  expect(
    await screen.findByText(/already belongs to a user/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();
});

it('lists the edited name and role', async () => {
  const { technician } = await openEditTechnician();
  await fillField('Name', 'Tess Lund');
  await pressControl('radio', 'Administrator');

  await pressButton('Save changes');

  expect(
    await screen.findByLabelText(
      `Tess Lund · ${technician.email} · Administrator`,
    ),
  ).toBeOnTheScreen();
});

it.each(['Disable user', 'Delete user'])(
  'names the tasks that return to the pool before %s',
  async action => {
    const { organization, technician } = await openEditTechnician();
    for (const title of ['Fuser', 'Roller', 'Toner']) {
      await organization.createTask({ title, assignee: technician });
    }

    await pressButton(action);

    expect(
      await screen.findByText('3 active tasks return to the pool'),
    ).toBeOnTheScreen();
  },
);

it('marks a disabled user in the list', async () => {
  await openEditTechnician();

  await pressButton('Disable user');
  await pressButton('Disable');
  await screen.findByText('User disabled');
  await pressButton('Back');

  expect(
    await screen.findByLabelText(/^Tess Novak.*Disabled$/),
  ).toBeOnTheScreen();
});

it('enables a disabled user', async () => {
  const { admin, technician } = await createTeam();
  await admin.api.patch(`/admin/users/${technician.id}`, { active: false });
  await openAdminForm(admin, 'Users', 'Tess Novak');

  await pressButton('Enable user');

  await screen.findByText('User enabled');
  expect(await fetchAdminRows(admin, 'users')).toContainEqual(
    expect.objectContaining({ id: technician.id, active: true }),
  );
});

it('removes a deleted user from the list', async () => {
  const { admin } = await openEditTechnician();

  await pressButton('Delete user');
  await pressButton('Delete');

  await screen.findByText('Leo Marsh');
  expect(screen.queryByLabelText(/^Tess Novak/)).not.toBeOnTheScreen();
  expect(await fetchAdminRows(admin, 'users')).toHaveLength(2);
});
