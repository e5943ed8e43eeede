/** New task and Edit task in each of their states. */
import { createLongText, type Scenarios } from '../scenario';

const LEAD = 'dana@northfield.example';
const DETAIL_ROUTE = 'GET /tasks/:id';

export const scenarios: Scenarios = {
  async create({
    openApp,
    openTab,
    pressButton,
    pressControl,
    fillField,
    scrollToEnd,
    capture,
    disconnectNetwork,
    reconnectNetwork,
  }) {
    await openApp(LEAD);
    await openTab('Team');
    await pressButton('New task');
    await capture('new');
    await pressButton('Create task');
    await capture('invalid');
    await pressButton('Printer');
    await capture('printer-picker');
    await fillField('Name, serial or kiosk', 'zzz');
    await capture('printer-no-match');
    await fillField('Name, serial or kiosk', 'library mono 1');
    await pressControl('radio', 'Library Mono 1');
    await pressControl('checkbox', /./);
    await capture('issue-linked');
    await disconnectNetwork();
    await capture('offline');
    await reconnectNetwork();
    await pressControl('radio', 'High');
    await pressButton('Tomorrow');
    await pressButton('Due');
    await capture('due-picker');
    await pressButton('Close');
    await pressButton('Assignee');
    await capture('assignee-picker');
    await pressControl('radio', 'Jon Berg');
    await scrollToEnd();
    await capture('filled');
    await pressButton('Back');
    await capture('discard');
  },
  async createFailure({ pressButton, proxy, capture, ...phone }) {
    await phone.openApp(LEAD);
    await phone.openTab('Team');
    await pressButton('New task');
    proxy.failRequests('GET /printers/:id', 500, 'unexpected');
    await pressButton('Printer');
    await phone.fillField('Name, serial or kiosk', 'law mono 1');
    await phone.pressControl('radio', 'Law Mono 1');
    await phone.fillField('Title', 'Replace the fuser');
    await capture('issues-error');
    const removeFailure = proxy.failRequests(
      'POST /tasks',
      409,
      'printer_retired',
    );
    await pressButton('Create task');
    await capture('save-error');
    removeFailure();
    proxy.holdRequests('POST /tasks');
    await pressButton('Create task');
    await capture('saving');
  },
  async editUncached({ pressButton, proxy, capture, ...phone }) {
    const removeFailure = proxy.failRequests(DETAIL_ROUTE, 500, 'unexpected');
    await phone.openApp(LEAD);
    await phone.openTab('Team');
    await phone.pressText('Clear repeated jam in tray 2');
    await pressButton('More actions');
    await pressButton('Edit task');
    await phone.page.getByText('Could not load this task').waitFor();
    await capture('edit-error');
    removeFailure();
    const releaseDetail = proxy.holdRequests(DETAIL_ROUTE);
    await pressButton('Retry');
    await capture('edit-loading');
    releaseDetail();
    await capture('edit');
  },
  async edit({
    createOrganization,
    openApp,
    openTab,
    pressButton,
    pressText,
    fillField,
    capture,
  }) {
    const organization = await createOrganization();
    const printer = await organization.createPrinter({
      name: createLongText(80),
    });
    const issue = await organization.reportIssue(printer, {
      summary: createLongText(200),
    });
    const task = await organization.createTask({
      printerId: printer.id,
      issueIds: [issue.id],
    });
    await openApp(organization.admin);
    await openTab('Team');
    await pressText(task.title);
    await pressButton('More actions');
    await pressButton(/^Edit/);
    await fillField('Title', 'Clear the jam in tray 2');
    await capture('edit-long-text');
    await organization.admin.performTaskAction(task, 'priority', {
      priority: 'high',
    });
    await pressButton('Save changes');
    await capture('edit-conflict');
  },
};
