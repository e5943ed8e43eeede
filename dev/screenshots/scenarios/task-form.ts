/** New task and Edit task in each of their states. */
import { createLongText, type Scenarios } from '../scenario';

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
    await openApp('dana@northfield.example');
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
    await pressButton('Assignee');
    await pressControl('radio', 'Jon Berg');
    await scrollToEnd();
    await capture('filled');
    await pressButton('Back');
    await capture('discard');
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
