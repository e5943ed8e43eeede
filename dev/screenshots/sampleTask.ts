/** A task in a new organization, for the Task Detail and photo scenarios. */
import moment from 'moment';

import type { OrganizationOptions } from '../fixtures/fixtureOrganization';
import type { PreviewSettings } from '../preview/previewSettings';
import type { ScenarioContext } from './scenario';

/** Creates an overdue task that a technician has taken, started and annotated. */
export async function createSampleTask(
  context: ScenarioContext,
  options?: OrganizationOptions,
) {
  const organization = await context.createOrganization(options);
  const technician = await organization.createUser({
    displayName: 'Maya Ortiz',
  });
  const kiosk = await organization.createKiosk({
    notes: 'Cabinet key is at the front desk.',
  });
  const printer = await organization.createPrinter({ kioskId: kiosk.id });
  await organization.sendReading(printer, {
    supplies: [{ type: 'toner', level: 62, maxCapacity: 100 }],
    trays: [{ level: 45, maxCapacity: 500 }],
  });
  await organization.reportIssue(printer);
  const issue = await organization.reportIssue(printer);
  const task = await organization.createTask({
    title: 'Clear repeated jam in tray 2',
    description:
      'Jams every few pages from tray 2. Check the pickup roller and separation pad.',
    priority: 'urgent',
    dueAt: moment().subtract(1, 'hour').startOf('hour').toISOString(),
    printerId: printer.id,
    issueIds: [issue.id],
  });
  await technician.performTaskAction(task, 'claim');
  await technician.performTaskAction(task, 'start');
  await technician.addNote(
    task,
    'Pickup roller is worn smooth. Spare is in the van.',
  );
  return { admin: organization.admin, technician, task };
}

/** Opens the sample task as its assignee. */
export async function openSampleTask(
  context: ScenarioContext,
  options?: OrganizationOptions,
  settings?: Partial<PreviewSettings>,
) {
  const sample = await createSampleTask(context, options);
  await context.openApp(sample.technician, settings);
  await context.pressText(sample.task.title);
  await context.page.getByRole('heading', { name: 'Notes' }).waitFor();
  return sample;
}
