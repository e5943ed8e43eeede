/** Settings for each role and permission state, and the unsent notes. */
import { createLongText, type Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async technician({ openApp, pressButton, pressControl, proxy, capture }) {
    await openApp('maya@northfield.example', { pushPermission: 'granted' });
    await pressButton('Settings');
    await capture('technician');
    proxy.failRequests('PATCH /me', 500, 'unexpected');
    await pressControl('switch', 'Priority changes');
    await capture('save-failed');
  },
  async admin({ openApp, pressButton, capture }) {
    await openApp('robin@northfield.example', { pushPermission: 'blocked' });
    await pressButton('Settings');
    await capture('admin-push-blocked');
  },
  async longText({ createOrganization, openApp, pressButton, capture }) {
    const organization = await createOrganization({ name: createLongText(80) });
    const lead = await organization.createUser({
      role: 'lead',
      displayName: createLongText(80),
    });
    await openApp(lead, { pushPermission: 'denied' });
    await pressButton('Settings');
    await capture('lead-long-text');
  },
  async unsentNotes(context) {
    const { pressButton, proxy, page, capture } = context;
    await context.openApp('maya@northfield.example', {
      pushPermission: 'granted',
    });
    await context.pressText('Clear repeated jam in tray 2');
    await context.disconnectNetwork();
    await pressButton(/^(Add note|Note)$/);
    await context.fillField(
      'Note',
      'New roller fitted. 50 test pages, no jam.',
    );
    await pressButton('Save note');
    await pressButton('Back');
    await pressButton('Settings');
    await capture('offline-waiting-note');
    await pressButton('Sign out');
    await capture('sign-out-warning');
    await pressButton('Cancel');
    proxy.failRequests('POST /tasks/:id/notes', 404, 'not_found');
    await context.reconnectNetwork();
    await page.getByText('Not sent').waitFor();
    await capture('rejected-note');
    await pressButton('Discard this note');
    await capture('discard-note');
  },
};
