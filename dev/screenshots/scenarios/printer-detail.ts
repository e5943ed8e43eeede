/** Every state and sheet of Printer Detail. */
import {
  createLongText,
  type ScenarioContext,
  type Scenarios,
} from '../scenario';

const TECHNICIAN = 'maya@northfield.example';

async function openPrinter(
  { openApp, openTab, pressButton }: ScenarioContext,
  account: Parameters<ScenarioContext['openApp']>[0],
  name: string,
): Promise<void> {
  await openApp(account);
  await openTab('Printers');
  await pressButton(new RegExp(`^${name}`));
}

export const scenarios: Scenarios = {
  async technician(phone) {
    await openPrinter(phone, TECHNICIAN, 'Law Mono 1');
    await phone.capture('technician');
  },
  async admin(phone) {
    const { capture, pressButton } = phone;
    await openPrinter(phone, 'robin@northfield.example', 'Library Mono 1');
    await capture('admin');
    await pressButton(/^Dismiss/);
    await capture('dismiss-sheet');
    phone.proxy.failRequests('POST /issues/:id/dismiss', 409, 'issue_not_open');
    await pressButton('Dismiss issue');
    await capture('dismiss-error');
    await pressButton('Cancel');
    await pressButton('More actions');
    await capture('menu');
    await pressButton('Close');
    await phone.disconnectNetwork();
    await capture('offline');
  },
  async loading(phone) {
    const { capture, proxy } = phone;
    proxy.holdRequests('GET /printers/:id');
    await openPrinter(phone, TECHNICIAN, 'Arts Color 1');
    await capture('loading');
    await phone.disconnectNetwork();
    await capture('offline-without-detail');
  },
  async error(phone) {
    phone.proxy.failRequests('GET /printers/:id');
    await openPrinter(phone, TECHNICIAN, 'Arts Color 1');
    await phone.capture('error');
  },
  async uncachedPrinter({ openApp, pressButton, proxy, capture }) {
    proxy.holdRequests('GET /printers');
    const removeFailure = proxy.failRequests('GET /printers/:id');
    await openApp(TECHNICIAN);
    await pressButton(/^Notifications/);
    await pressButton(/Issue reported/);
    await capture('uncached-error');
    removeFailure();
    proxy.holdRequests('GET /printers/:id');
    await pressButton('Retry');
    await capture('uncached-loading');
  },
  async lifecycle(phone) {
    const { capture, page, pressButton } = phone;
    const organization = await phone.createOrganization({
      features: ['issue_reporting'],
    });
    const { admin } = organization;
    const { id, name } = await organization.createPrinter();
    await openPrinter(phone, admin, name);
    await capture('new-printer');
    await pressButton('Report issue');
    await capture('report-sheet');
    await pressButton('Send report');
    await capture('report-invalid');
    await pressButton('Cancel');
    await admin.api.patch(`/admin/printers/${id}`, { retired: true });
    await page.getByText('This printer is retired').waitFor();
    await capture('retired');
    await admin.api.delete(`/admin/printers/${id}`);
    await page.getByText('This printer was deleted').waitFor();
    await capture('deleted');
  },
  async longText(phone) {
    const organization = await phone.createOrganization({
      features: ['issue_reporting'],
    });
    const kiosk = await organization.createKiosk({
      name: createLongText(80),
      location: createLongText(120),
      notes: createLongText(500),
    });
    const printer = await organization.createPrinter({
      name: createLongText(80),
      model: createLongText(80),
      serial: 'CNB8K2X4'.repeat(8),
      kioskId: kiosk.id,
    });
    const issue = await organization.reportIssue(printer, {
      summary: createLongText(199),
    });
    await organization.reportIssue(printer, { summary: createLongText(200) });
    await organization.sendReading(printer, {
      trays: [{ level: 50, maxCapacity: 500 }],
    });
    await organization.createTask({
      title: createLongText(120),
      printerId: printer.id,
      issueIds: [issue.id],
      assignee: await organization.createUser({
        displayName: createLongText(80),
      }),
      status: 'in_progress',
    });
    await openPrinter(phone, organization.admin, printer.name);
    await phone.capture('long-text');
    await phone.scrollToEnd();
    await phone.capture('long-text-end');
  },
};
