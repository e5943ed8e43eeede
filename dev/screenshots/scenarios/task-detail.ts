/** Task Detail: each status, sheet, load state and conflict. */
import { createSampleTask, openSampleTask } from '../sampleTask';
import {
  createLongText,
  type ScenarioContext,
  type Scenarios,
} from '../scenario';

const RESOLUTION = 'New roller fitted. 50 test pages, no jam.';
const DETAIL_ROUTE = 'GET /tasks/:id';

async function openMenuSheet(
  { page, pressButton }: ScenarioContext,
  action: string,
  sheetTitle = action,
) {
  await pressButton('More actions');
  await pressButton(action);
  await page.getByRole('heading', { name: sheetTitle }).waitFor();
}

export const scenarios: Scenarios = {
  async notStarted({ capture, openApp, openTab, pressButton, pressText }) {
    await openApp('maya@northfield.example');
    await pressText('Replace black toner cartridge');
    await capture('assigned');
    await pressButton('Back');
    await openTab('Available');
    await pressText('Fuser error, printer out of service');
    await capture('open');
  },

  async work(context) {
    const { capture, fillField, openTab, page, pressButton, pressText, proxy } =
      context;
    const { task } = await openSampleTask(context);
    await capture('in-progress');
    await pressButton('Pause');
    await page.getByText('paused work').waitFor();
    await context.scrollToEnd();
    await capture('paused-timeline');
    await pressButton('Resume');
    await pressButton('Add note');
    await capture('note');
    await pressButton('Not yet');
    await pressButton('Complete');
    await fillField('Resolution', 'ok');
    await pressButton('Complete task');
    await capture('complete-invalid');
    await fillField('Resolution', RESOLUTION);
    const release = proxy.holdRequests('POST /tasks/:id/complete');
    await pressButton('Complete task');
    await capture('complete-saving');
    release();
    await openTab('History');
    await pressText(task.title);
    await page.getByText('Task completed').waitFor({ state: 'hidden' });
    await capture('completed');
  },

  async lead(context) {
    const { capture, fillField, pressButton, pressControl, proxy } = context;
    const { admin, task } = await createSampleTask(context);
    await context.openApp(admin);
    await context.openTab('Team');
    await context.pressText(task.title);
    await capture('lead-active');
    await pressButton('More actions');
    await capture('lead-menu');
    await pressButton('Change priority');
    await pressControl('radio', 'High');
    proxy.failRequests('POST /tasks/:id/priority', 429, 'rate_limited');
    await pressButton('Save priority');
    await capture('lead-priority-error');
    await pressButton('Close');
    await openMenuSheet(context, 'Release task', 'Release this task?');
    await capture('lead-release');
    await pressButton('Release task');
    await capture('lead-open');
    await openMenuSheet(context, 'Cancel task', 'Cancel this task?');
    await capture('lead-cancel');
    await fillField('Reason', 'This printer is being replaced on Friday.');
    await pressButton('Cancel task');
    await capture('lead-cancelled');
  },

  async offline(context) {
    const { capture, fillField, page, pressButton, proxy } = context;
    await openSampleTask(context);
    await context.disconnectNetwork();
    await capture('offline');
    await pressButton('More actions');
    await capture('offline-menu');
    await pressButton('Close');
    await pressButton('Draft the resolution');
    await fillField('Resolution', RESOLUTION);
    await capture('offline-resolution');
    await pressButton('Not yet');
    await pressButton('Add note');
    await fillField('Note', 'Separation pad is fine. Left it in place.');
    await capture('offline-note');
    await pressButton('Save note');
    await capture('offline-note-queued');
    proxy.failRequests('POST /tasks/:id/notes', 404, 'not_found');
    await context.reconnectNetwork();
    await page.getByText('Not sent').waitFor();
    await capture('offline-note-rejected');
  },

  async conflict(context) {
    const { capture, fillField, page, pressButton, proxy } = context;
    const { admin, task } = await openSampleTask(context, { features: [] });
    await pressButton('Complete');
    await fillField('Resolution', RESOLUTION);
    proxy.socket.withholdEvents();
    await admin.performTaskAction(task, 'priority', { priority: 'low' });
    await pressButton('Complete task');
    await capture('conflict-version');
    await admin.performTaskAction(task, 'assign', { assigneeId: admin.id });
    await pressButton('Complete task');
    await page.getByText('Keep as note').waitFor();
    await capture('conflict-keep-as-note');
    await pressButton('Close');
    await capture('not-visible-with-draft');
    await pressButton('Resolution draft');
    await pressButton('Discard');
    await capture('not-visible');
  },

  async uncached(context) {
    const { capture, pressButton, pressText, proxy } = context;
    const { technician, task } = await createSampleTask(context);
    await technician.performTaskAction(task, 'release');
    await context.openApp(technician);
    await context.openTab('Available');
    const restore = proxy.failRequests(DETAIL_ROUTE, 429, 'rate_limited');
    await pressText(task.title);
    await capture('uncached-error');
    restore();
    proxy.holdRequests(DETAIL_ROUTE);
    await pressButton('Retry');
    await capture('uncached-loading');
    await context.disconnectNetwork();
    await capture('uncached-offline');
  },

  /** A closed task that is opened from a notification is on no cached list. */
  async unlisted(context) {
    const { capture, pressButton, proxy } = context;
    const { admin, technician, task } = await createSampleTask(context);
    await admin.performTaskAction(task, 'cancel');
    await context.openApp(technician);
    const restore = proxy.failRequests(DETAIL_ROUTE, 429, 'rate_limited');
    await pressButton(/^Notifications/);
    await pressButton(/cancelled/i);
    await capture('unlisted-error');
    restore();
    proxy.holdRequests(DETAIL_ROUTE);
    await pressButton('Retry');
    await capture('unlisted-loading');
  },

  async longText(context) {
    const { capture, page, pressButton } = context;
    const organization = await context.createOrganization();
    const lead = await organization.createUser({
      role: 'lead',
      displayName: createLongText(80),
    });
    const kiosk = await organization.createKiosk({
      location: createLongText(120),
      notes: createLongText(500),
    });
    const printer = await organization.createPrinter({
      name: createLongText(80),
      kioskId: kiosk.id,
    });
    const issue = await organization.reportIssue(printer, {
      summary: createLongText(200),
    });
    const task = await organization.createTask({
      title: `Fix ${createLongText(116)}`,
      description: createLongText(2000),
      type: 'maintenance',
      dueAt: '2099-12-28T12:30:00Z',
      printerId: printer.id,
      issueIds: [issue.id],
      assignee: lead,
      status: 'in_progress',
    });
    await lead.addNote(task, 'W'.repeat(60));
    await context.openApp(organization.admin);
    await context.openTab('Team');
    await context.pressText(task.title);
    await capture('long-header');
    await page
      .getByRole('button', { name: /^Open printer/ })
      .scrollIntoViewIfNeeded();
    await capture('long-printer');
    await context.scrollToEnd();
    await capture('long-timeline');
    await openMenuSheet(context, 'Release task', 'Release this task?');
    await capture('long-release');
    await pressButton('Release task');
    await pressButton('Take');
    await pressButton('Start');
    await pressButton('Add note');
    await context.fillField('Note', createLongText(1000));
    await pressButton('Save note');
    await page
      .getByLabel('Note', { exact: true })
      .waitFor({ state: 'detached' });
    await capture('long-note-added');
    await pressButton('Complete');
    await context.fillField('Resolution', createLongText(1000));
    await capture('long-complete');
  },
};
