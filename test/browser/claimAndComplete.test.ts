/** The preview in Chromium, from the hosted sign-in page to a completed task. */
import { receiveSignInCode } from '../../dev/fixtures/mailbox';
import {
  type PreviewStack,
  startPreviewStack,
} from '../../dev/processes/previewStack';
import { openPhonePage, type PhonePage } from '../../dev/screenshots/phonePage';

let stack: PreviewStack;
let phone: PhonePage;

beforeAll(async () => {
  stack = await startPreviewStack({ isSeeded: false });
});
beforeEach(async () => {
  phone = await openPhonePage(stack);
});
afterEach(() => phone.close());
afterAll(() => stack.stop());

/** Returns the sign-in popup, with the code typed and not yet submitted. */
async function enterMailedCode(email: string) {
  await phone.openApp();
  const [popup] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.pressButton('Sign in with your organization'),
  ]);
  await popup.getByRole('link', { name: /code/ }).click();
  await popup.getByLabel('Work email').fill(email);
  const code = await receiveSignInCode(stack.serverUrl, email, () =>
    popup.getByRole('button', { name: 'Send code' }).click(),
  );
  await popup.getByLabel('Six-digit code').fill(code);
  return popup;
}

it('lets a technician sign in with a mailed code, then take, work and complete a task', async () => {
  const organization = await phone.createOrganization();
  const technician = await organization.createUser();
  const task = await organization.createTask({ title: 'Replace fuser' });

  const popup = await enterMailedCode(technician.email);
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await phone.openTab('Available');
  await phone.pressButton(/^Take/);
  await phone.openTab('My Tasks');
  await phone.pressButton(/Replace fuser/);
  await phone.pressButton('Start');
  await phone.pressButton('Add note');
  await phone.fillField('Note', 'The fuser film is torn.');
  await phone.pressButton('Save note');
  await phone.pressButton('Pause');
  await phone.pressButton('Resume');
  await phone.pressButton('Complete');
  await phone.fillField('Resolution', 'Fitted a new fuser.');
  await phone.pressButton('Complete task');
  await phone.page.getByText('Task completed').waitFor();

  expect(await technician.fetchTask(task)).toMatchObject({
    status: 'completed',
    resolution: 'Fitted a new fuser.',
    notes: [
      { action: 'create' },
      { action: 'claim' },
      { action: 'start' },
      { text: 'The fuser film is torn.' },
      { action: 'pause' },
      { action: 'resume' },
      { action: 'complete' },
    ],
  });
  expect(phone.consoleErrors).toEqual([]);
});

it('submits the single-use code once when Sign in is pressed twice', async () => {
  const organization = await phone.createOrganization();
  const technician = await organization.createUser();
  const popup = await enterMailedCode(technician.email);
  let requestCount = 0;
  // A 204 leaves the form on screen, as a pending response does.
  await popup.route('**/auth/verify?*', route => {
    requestCount += 1;
    return route.fulfill({ status: 204 });
  });

  await popup.getByRole('button', { name: 'Sign in' }).click();
  await popup.getByRole('button', { name: 'Sign in' }).click();

  expect(requestCount).toBe(1);
});

it('shows a toast beside the Back button, not over it', async () => {
  const organization = await phone.createOrganization();
  const technician = await organization.createUser();
  await phone.openApp(technician);
  await phone.pressButton('Settings');

  await organization.createTask({ assignee: technician });

  const toastLeft = await phone.page
    .getByRole('alert')
    .evaluate(element => element.getBoundingClientRect().left);
  const buttonRight = await phone.page
    .getByRole('button', { name: 'Back', exact: true })
    .evaluate(element => element.getBoundingClientRect().right);
  expect(toastLeft).toBeGreaterThan(buttonRight);
});
