/** The Admin screen and its lists, in every state. */
import { openAdmin } from '../adminSteps';
import { createLongText, type Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async overview(context) {
    const { proxy, capture } = context;
    await openAdmin(context);
    await capture('overview');
    await context.scrollToEnd();
    proxy.failRequests('PATCH /admin/settings', 429, 'rate_limited');
    await context.pressControl('switch', 'Photos');
    await capture('save-failed');
  },
  async lists(context) {
    const { pressButton, capture } = context;
    await openAdmin(context);
    for (const title of ['Printers', 'Kiosks', 'Users']) {
      await pressButton(new RegExp(`^${title}:`));
      await capture(title.toLowerCase());
      await pressButton('Back');
    }
    await pressButton(/^Intake keys:/);
    await capture('keys');
    await context.fillField('Name, kiosk or start of key', 'zzz');
    await capture('no-match');
  },
  async empty(context) {
    const { pressButton, fillField, capture } = context;
    await openAdmin(context, (await context.createOrganization()).admin);
    await capture('setup');
    for (const title of ['Intake keys', 'Printers', 'Kiosks']) {
      await pressButton(`${title}: 0`);
      await capture(`empty-${title.toLowerCase().replace(' ', '-')}`);
      await pressButton('Back');
    }
    await pressButton('Add your first kiosk');
    await fillField('Name', 'Library Kiosk');
    await fillField('Location', 'Central Library');
    await pressButton('Add kiosk');
    await capture('setup-second-step');
  },
  async loading(context) {
    context.proxy.holdRequests('GET /admin/*');
    await openAdmin(context);
    await context.capture('loading');
    await context.pressButton('Users');
    await context.capture('loading-list');
  },
  async error(context) {
    context.proxy.failRequests('GET /admin/*', 429, 'rate_limited');
    await openAdmin(context);
    await context.capture('error');
    await context.pressButton('Users');
    await context.capture('error-list');
  },
  async offline(context) {
    const { pressButton, capture } = context;
    await openAdmin(context);
    await context.disconnectNetwork();
    await capture('offline');
    await pressButton(/^Kiosks:/);
    await capture('offline-list');
    await pressButton(/^Arts/);
    await capture('offline-form');
  },
  async longText(context) {
    const { pressButton, capture } = context;
    const name = createLongText(80);
    const organization = await context.createOrganization({
      name: createLongText(120),
      maxActivePerTech: 50,
    });
    const { id: kioskId } = await organization.createKiosk({
      name,
      location: createLongText(120),
      notes: createLongText(500),
    });
    await organization.createPrinter({
      name,
      model: name,
      serial: 'W'.repeat(64),
      kioskId,
    });
    await organization.createUser({ displayName: name });
    await organization.admin.api.post('/admin/intake-keys', { name, kioskId });
    await openAdmin(context, organization.admin);
    await capture('long-overview');
    for (const title of ['Printers', 'Kiosks', 'Users']) {
      await pressButton(new RegExp(`^${title}:`));
      await capture(`long-${title.toLowerCase()}`);
      await pressButton(/^Wolfgang/);
      await capture(`long-${title.toLowerCase()}-form`);
      await pressButton('Back');
      await pressButton('Back');
    }
    await pressButton(/^Intake keys:/);
    await capture('long-keys');
    await pressButton(/^Revoke/);
    await capture('long-revoke');
  },
};
