/** Every state and sheet of the History tab. */
import { waitUntil } from '../../processes/waitUntil';
import { createLongText, type Scenarios } from '../scenario';

const TECHNICIAN = 'maya@northfield.example';
const LEAD = 'dana@northfield.example';
const FIRST_PAGE = 'GET /tasks?scope=history';
const NEXT_PAGE = 'GET /tasks?cursor=';

export const scenarios: Scenarios = {
  async filters({ pressButton, pressControl, capture, ...phone }) {
    await phone.openApp(TECHNICIAN);
    await phone.openTab('History');
    await capture('list');
    await pressButton('Dates');
    await pressControl('radio', 'Last 7 days');
    await capture('date-filter');
    await pressButton(/^Dates/);
    await capture('date-sheet');
    await pressControl('radio', 'Custom range');
    await phone.page.getByText('Show tasks').waitFor();
    await capture('custom-range-sheet');
    await pressButton('From');
    await capture('date-picker');
    await pressButton('Done');
    await pressButton('Show tasks');
    await pressButton(/^Whose tasks/);
    await capture('scope-sheet');
    await pressControl('radio', 'Everyone');
    await pressButton('Printer');
    await capture('printer-sheet');
    await pressControl('radio', 'Law Mono 1');
    await pressButton(/^Dates/);
    await pressControl('radio', 'Today');
    await capture('no-match');
  },
  async nextPage({ page, proxy, scrollToEnd, capture, ...phone }) {
    const removeFailure = proxy.failRequests(NEXT_PAGE);
    await phone.openApp(LEAD);
    await phone.openTab('History');
    const errorTitle = page.getByText('Could not load older tasks');
    await waitUntil('the next page error', async () => {
      await scrollToEnd();
      return errorTitle.isVisible();
    });
    await scrollToEnd();
    await capture('next-page-error');
    removeFailure();
    proxy.holdRequests(NEXT_PAGE);
    await phone.pressButton('Retry');
    await capture('next-page-loading');
    await phone.disconnectNetwork();
    await scrollToEnd();
    await capture('offline');
  },
  async loading({ openApp, openTab, proxy, capture }) {
    proxy.holdRequests(FIRST_PAGE);
    await openApp(TECHNICIAN);
    await openTab('History');
    await capture('loading');
  },
  async error({ openApp, openTab, proxy, capture }) {
    proxy.failRequests(FIRST_PAGE);
    await openApp('sam@harbor.example');
    await openTab('History');
    await capture('error');
  },
  async longText({ createOrganization, openApp, openTab, page, capture }) {
    const organization = await createOrganization();
    const assignee = await organization.createUser({
      displayName: createLongText(80),
    });
    await openApp(assignee);
    await openTab('History');
    await capture('empty');

    await assignee.api.patch('/me', { notifyPrefs: { assigned: false } });
    const printer = await organization.createPrinter({
      name: createLongText(80),
    });
    const task = {
      title: createLongText(120),
      printerId: printer.id,
      assignee,
    };
    await organization.createTask({
      ...task,
      status: 'completed',
      resolution: createLongText(1000),
    });
    await organization.createTask({ ...task, status: 'cancelled' });
    await page.getByText(/^Cancelled \d/).waitFor();
    await capture('long-text');
  },
};
