/** A note written offline reaches the server after reconnecting. */
import { screen, waitFor } from '@testing-library/react-native';

import { disconnectNetwork, reconnectNetwork } from '../support';
import { addNote, renderTaskDetail } from '../support/taskDetail';

const OFFLINE_BANNER = 'Offline, showing last update';

it('shows the banner while offline and sends the note after reconnecting', async () => {
  const { technician, task } = await renderTaskDetail();
  disconnectNetwork();

  await addNote('New roller fitted.');

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect((await technician.fetchTask(task)).notes).toEqual(task.notes);

  reconnectNetwork();

  await waitFor(() =>
    expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen(),
  );
  expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  expect((await technician.fetchTask(task)).notes).toMatchObject([
    ...task.notes,
    { text: 'New roller fitted.', authorId: technician.id },
  ]);
});
