/** The Team tab and the Assign sheet in each of their states. */
import { createLongText, type Scenarios } from '../scenario';

const LEAD = 'dana@northfield.example';

export const scenarios: Scenarios = {
  async list({
    openApp,
    openTab,
    pressButton,
    pressControl,
    capture,
    disconnectNetwork,
  }) {
    await openApp(LEAD);
    await openTab('Team');
    await capture('list');
    await pressButton('Assignee');
    await capture('assignee-filter');
    await pressControl('radio', 'Maya Ortiz');
    await disconnectNetwork();
    await capture('filtered-offline');
  },
  async assign({
    openApp,
    openTab,
    pressButton,
    pressControl,
    proxy,
    capture,
  }) {
    await openApp(LEAD);
    await openTab('Team');
    const releaseMembers = proxy.holdRequests('GET /users');
    await pressButton(/^Assign /);
    await capture('assign-loading');
    releaseMembers();
    await pressControl('radio', 'Jon Berg');
    await capture('assign');
    proxy.failRequests('POST /tasks/:id/assign', 422, 'task_limit_reached');
    await pressButton('Assign to Jon Berg');
    await capture('assign-error');
  },
  async assigned({ openTab, pressButton, proxy, capture, ...phone }) {
    const organization = await phone.createOrganization();
    const { displayName } = await organization.createUser();
    await organization.createTask();
    await phone.openApp(organization.admin);
    await openTab('Team');
    await pressButton(/^Assign /);
    await phone.pressControl('radio', displayName);
    await phone.disconnectNetwork();
    await capture('assign-offline');
    await phone.reconnectNetwork();
    const releaseAssignment = proxy.holdRequests('POST /tasks/:id/assign');
    await pressButton(`Assign to ${displayName}`);
    await capture('assign-saving');
    releaseAssignment();
    await capture('assigned');
  },
  async loading({ openApp, openTab, proxy, capture }) {
    proxy.holdRequests('GET /tasks');
    await openApp('lee@harbor.example');
    await openTab('Team');
    await capture('loading');
  },
  async loadError({ openApp, openTab, proxy, capture }) {
    proxy.failRequests('GET /tasks', 500, 'unexpected');
    await openApp(LEAD);
    await openTab('Team');
    await capture('load-error');
  },
  async membersError({ openApp, openTab, pressButton, proxy, capture }) {
    proxy.failRequests('GET /users');
    await openApp(LEAD);
    await openTab('Team');
    await pressButton(/^Assign /);
    await capture('members-error');
  },
  async empty({ createOrganization, openApp, openTab, capture }) {
    await openApp((await createOrganization()).admin);
    await openTab('Team');
    await capture('empty');
  },
  async longText({
    createOrganization,
    openApp,
    openTab,
    pressButton,
    pressControl,
    capture,
  }) {
    const organization = await createOrganization({ maxActivePerTech: 50 });
    const member = await organization.createUser({
      displayName: createLongText(80),
    });
    await organization.createTask({
      title: createLongText(120),
      assignee: organization.admin,
    });
    await openApp(organization.admin);
    await openTab('Team');
    await pressButton(/^Reassign /);
    await pressControl('radio', member.displayName);
    await capture('reassign-long-text');
  },
};
