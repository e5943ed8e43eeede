/** A task of another organization is not found. */
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/shared/navigation/navigationRef';
import { createOrganization, renderApp } from '../support';

async function createForeignTask() {
  const [{ admin }, otherOrganization] = await Promise.all([
    createOrganization(),
    createOrganization(),
  ]);
  return { admin, task: await otherOrganization.createTask() };
}

it("answers not found to a request for another organization's task", async () => {
  const { admin, task } = await createForeignTask();

  await expect(admin.fetchTask(task)).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

it("shows nothing of another organization's task in Task Detail", async () => {
  const { admin, task } = await createForeignTask();
  await renderApp(admin);

  act(() => navigationRef.navigate('TaskDetail', { taskId: task.id }));

  expect(
    await screen.findByText('This task is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(task.title)).not.toBeOnTheScreen();
});
