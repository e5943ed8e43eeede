/** The admin's forms and their sheets. */
import { openAdmin } from '../adminSteps';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async newPrinter(context) {
    const { pressButton, fillField, capture } = context;
    await openAdmin(context);
    await pressButton(/^Printers:/);
    await pressButton('Add printer');
    await capture('printer-new');
    await pressButton('Add printer');
    await capture('printer-invalid');
    await pressButton('Kiosk');
    await capture('kiosk-picker');
    await context.pressControl('radio', /^Arts/);
    await fillField('Name', 'Arts Mono 2');
    await fillField('Model', 'HP LaserJet M611');
    await fillField('Serial', 'CN-4471');
    context.proxy.holdRequests('POST /admin/printers');
    await pressButton('Add printer');
    await capture('printer-saving');
  },
  async editPrinter(context) {
    const { pressButton, capture } = context;
    const organization = await context.createOrganization();
    const { admin } = organization;
    const { id: printerId } = await organization.createPrinter();
    await openAdmin(context, admin);
    await pressButton(/^Printers:/);
    await pressButton(/^Library Mono 1/);
    await capture('printer-edit');
    await pressButton('Kiosk');
    await capture('kiosk-picker-empty');
    await pressButton('Close');
    await pressButton('Retire printer');
    await capture('printer-retire');
    await pressButton('Cancel');
    await pressButton('Delete printer');
    await capture('printer-delete');
    const task = await organization.createTask({ printerId });
    await pressButton('Delete');
    await capture('printer-delete-refused');
    await pressButton('Retire');
    await context.page.getByText('Printer retired').waitFor();
    await capture('printer-retired');
    await admin.performTaskAction(task, 'cancel');
    await admin.api.delete(`/admin/printers/${printerId}`);
    await context.page
      .getByText('Printer retired')
      .waitFor({ state: 'hidden' });
    await capture('printer-removed');
  },
  async kiosk(context) {
    const { pressButton, capture } = context;
    const organization = await context.createOrganization();
    const kiosk = await organization.createKiosk({
      notes: 'Cabinet key is at the front desk.',
    });
    await organization.reportIssue(
      await organization.createPrinter({ kioskId: kiosk.id }),
    );
    await openAdmin(context, organization.admin);
    await pressButton(/^Kiosks:/);
    await pressButton('Add kiosk');
    await capture('kiosk-new');
    await pressButton('Back');
    await pressButton(/^Library Kiosk/);
    await capture('kiosk-edit');
    await pressButton('Delete kiosk');
    await capture('kiosk-delete');
  },
  async user(context) {
    const { pressButton, fillField, capture } = context;
    await openAdmin(context);
    await pressButton(/^Users:/);
    await pressButton(/^Maya/);
    await capture('user-edit');
    await pressButton('Disable user');
    await capture('user-disable');
    await pressButton('Cancel');
    await pressButton('Delete user');
    await capture('user-delete');
    await pressButton('Cancel');
    await pressButton('Back');
    await pressButton('Add user');
    await capture('user-new');
    await fillField('Name', 'Maya Ortiz');
    await fillField('Email', 'maya@northfield.example');
    await pressButton('Send invitation');
    await capture('user-email-in-use');
  },
  async disabledUser(context) {
    const organization = await context.createOrganization();
    const { id } = await organization.createUser();
    await organization.admin.api.patch(`/admin/users/${id}`, { active: false });
    await openAdmin(context, organization.admin);
    await context.pressButton(/^Users:/);
    await context.capture('user-disabled-row');
    await context.pressButton(/^Tess/);
    await context.capture('user-disabled');
  },
  async ownAccount(context) {
    const { pressButton, capture } = context;
    await openAdmin(context);
    await pressButton(/^Users:/);
    await pressButton(/^Robin/);
    await capture('own-account');
    await context.pressControl('radio', 'Team lead');
    await pressButton('Save changes');
    await pressButton('Change my role');
    await capture('last-admin');
  },
  async intakeKey(context) {
    const { pressButton, capture } = context;
    const organization = await context.createOrganization();
    await organization.createKiosk();
    await openAdmin(context, organization.admin);
    await pressButton(/^Intake keys:/);
    await pressButton('New key');
    await capture('key-new');
    await pressButton('Create key');
    await capture('key-invalid');
    await context.fillField('Name', 'Library kiosk agent');
    await pressButton('Kiosk');
    await context.pressControl('radio', 'Library Kiosk');
    await pressButton('Create key');
    await capture('key-created');
    await pressButton('Done');
    await pressButton(/^Revoke/);
    await capture('key-revoke');
  },
};
