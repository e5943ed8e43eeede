/** The Notifications screen and the toast for a new alert. */
import { createLongText, type Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async list({ openApp, pressButton, capture, disconnectNetwork }) {
    await openApp('maya@northfield.example');
    await pressButton(/^Notifications/);
    await capture('list');
    await disconnectNetwork();
    await capture('offline');
  },
  async loading({ openApp, pressButton, proxy, capture }) {
    proxy.holdRequests('GET /notifications');
    await openApp('maya@northfield.example');
    await pressButton(/^Notifications/);
    await capture('loading');
  },
  async error({ openApp, pressButton, proxy, capture }) {
    proxy.failRequests('GET /notifications');
    await openApp('maya@northfield.example');
    await pressButton(/^Notifications/);
    await capture('error');
  },
  async newAlert({ createOrganization, openApp, pressButton, capture }) {
    const organization = await createOrganization();
    const assignee = await organization.createUser();
    const printer = await organization.createPrinter({
      name: createLongText(80),
    });
    await openApp(assignee);
    await pressButton(/^Notifications/);
    await capture('empty');
    await organization.createTask({
      title: createLongText(120),
      printerId: printer.id,
      assignee,
    });
    await capture('toast-long-text');
  },
};
