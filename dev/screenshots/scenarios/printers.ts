/** Every state of the Printers tab. */
import { createLongText, type Scenarios } from '../scenario';

const TECHNICIAN = 'maya@northfield.example';
const SEARCH_LABEL = 'Name, serial or kiosk';

export const scenarios: Scenarios = {
  async list({ openApp, openTab, fillField, capture, ...phone }) {
    await openApp(TECHNICIAN);
    await openTab('Printers');
    await capture('list');
    await fillField(SEARCH_LABEL, 'union');
    await capture('search');
    await fillField(SEARCH_LABEL, 'plotter');
    await capture('no-match');
    await phone.pressButton('Clear search');
    await phone.disconnectNetwork();
    await capture('offline');
  },
  async loading({ openApp, openTab, proxy, capture }) {
    proxy.holdRequests('GET /printers');
    await openApp(TECHNICIAN);
    await openTab('Printers');
    await capture('loading');
  },
  async error({ openApp, openTab, proxy, capture }) {
    proxy.failRequests('GET /printers', 429, 'rate_limited');
    await openApp(TECHNICIAN);
    await openTab('Printers');
    await capture('error');
  },
  async longText({ createOrganization, openApp, openTab, page, capture }) {
    const organization = await createOrganization();
    await openApp(organization.admin);
    await openTab('Printers');
    await capture('empty');

    await organization.admin.api.patch('/me', {
      notifyPrefs: { issueReported: false },
    });
    const kiosk = await organization.createKiosk({
      location: createLongText(120),
    });
    const fields = { name: createLongText(80), kioskId: kiosk.id };
    await organization.sendReading(await organization.createPrinter(fields), {
      stateReasons: ['offline', 'media-jam'],
      supplies: [{ type: 'toner', level: 14, maxCapacity: 100 }],
    });
    await organization.reportIssue(await organization.createPrinter());
    await organization.createPrinter(fields);
    const { id } = await organization.createPrinter(fields);
    await organization.admin.api.patch(`/admin/printers/${id}`, {
      retired: true,
    });
    await page.getByText('Retired · 1').waitFor();
    await capture('long-text');
  },
};
