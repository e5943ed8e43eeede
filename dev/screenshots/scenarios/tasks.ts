/** My Tasks and Available Tasks in each of their states. */
import { createLongText, type Scenarios } from '../scenario';

const TECHNICIAN = 'maya@northfield.example';

export const scenarios: Scenarios = {
  async lists({
    openApp,
    openTab,
    pressButton,
    pressControl,
    capture,
    disconnectNetwork,
  }) {
    await openApp(TECHNICIAN);
    await capture('mine');
    await pressButton('Status');
    await capture('status-filter');
    await pressButton('Close');
    await pressButton('Priority');
    await capture('priority-filter');
    await pressControl('radio', 'Low');
    await capture('no-match');
    await openTab('Available');
    await capture('available');
    await disconnectNetwork();
    await capture('available-offline');
    await openTab('My Tasks');
    await pressButton('Clear filters');
    await capture('mine-offline');
  },
  async selfClaimOff({ createOrganization, openApp, capture }) {
    const organization = await createOrganization({ selfClaim: false });
    await openApp(await organization.createUser());
    await capture('empty-self-claim-off');
  },
  async newOrganization({ createOrganization, openApp, openTab, capture }) {
    await openApp((await createOrganization()).admin);
    await capture('empty-admin');
    await openTab('Available');
    await capture('available-empty');
  },
  async loading({ openApp, proxy, capture }) {
    proxy.holdRequests('GET /tasks');
    await openApp('sam@harbor.example');
    await capture('loading');
  },
  async timeout({ page, openApp, openTab, proxy, capture }) {
    proxy.holdRequests('GET /tasks');
    await openApp(TECHNICIAN);
    await openTab('Available');
    await capture('available-loading');
    await page.getByText('Could not load tasks').last().waitFor();
    await capture('available-timeout');
  },
  async loadError({ openApp, proxy, capture }) {
    proxy.failRequests('GET /tasks', 500, 'unexpected');
    await openApp(TECHNICIAN);
    await capture('load-error');
  },
  async refreshError({ page, openApp, proxy, capture }) {
    await openApp(TECHNICIAN);
    await page.getByText('Clear repeated jam in tray 2').waitFor();
    proxy.failRequests('GET /tasks', 500, 'unexpected');
    proxy.socket.disconnect();
    await page.getByText('Could not refresh').waitFor();
    await capture('refresh-error');
  },
  async claim({ createOrganization, openApp, pressButton, proxy, capture }) {
    const organization = await createOrganization();
    await organization.createTask();
    await openApp(await organization.createUser());
    await capture('empty');
    await pressButton('See available tasks');
    const releaseClaim = proxy.holdRequests('POST /tasks/:id/claim');
    await pressButton(/^Take/);
    await capture('claim-pending');
    releaseClaim();
    await capture('claimed');
  },
  async lostClaim({
    createOrganization,
    openApp,
    openTab,
    pressButton,
    proxy,
    capture,
  }) {
    const organization = await createOrganization();
    const task = await organization.createTask({ title: 'Replace fuser' });
    await organization.createTask();
    await openApp(await organization.createUser());
    await openTab('Available');
    const releaseClaim = proxy.holdRequests('POST /tasks/:id/claim');
    await pressButton('Take Replace fuser');
    await organization.admin.performTaskAction(task, 'claim');
    releaseClaim();
    await capture('lost-claim');
  },
  async limit({ openApp, openTab, pressButton, capture }) {
    await openApp('theo@northfield.example');
    await openTab('Available');
    await pressButton(/^Take/);
    await capture('limit-reached');
  },
  async longText({ createOrganization, openApp, openTab, capture }) {
    const organization = await createOrganization({
      name: createLongText(80),
      maxActivePerTech: 50,
    });
    const assignee = await organization.createUser({
      role: 'lead',
      displayName: createLongText(80),
    });
    const kiosk = await organization.createKiosk({
      location: createLongText(120),
    });
    const printer = await organization.createPrinter({
      name: createLongText(80),
      kioskId: kiosk.id,
    });
    await organization.createTask({
      title: createLongText(120),
      type: 'maintenance',
      printerId: printer.id,
      dueAt: '2025-12-28T12:30:00Z',
      status: 'in_progress',
      assignee,
    });
    await openApp(assignee);
    await capture('long-text');
    await openTab('Team');
    await capture('long-text-team');
  },
};
