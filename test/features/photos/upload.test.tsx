/** Taking, choosing and uploading a task's photos. */
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { device, disconnectNetwork, pressButton, proxy } from '../../support';
import { renderTaskDetail } from '../../support/taskDetail';

const UPLOAD_ROUTE = 'POST /tasks/:id/photos';

async function addPhoto(sourceLabel = 'Take photo') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

it.each([
  ['camera', 'Take photo'],
  ['library', 'Choose from library'],
])('uploads a photo from the %s', async (source, label) => {
  const { lead, task } = await renderTaskDetail();

  await addPhoto(label);

  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect(device.photoPicker.pickPhoto).toHaveBeenCalledWith(source);
  expect((await lead.fetchTask(task)).photos).toHaveLength(1);
});

it('shows the progress of an upload', async () => {
  await renderTaskDetail();
  proxy.holdRequests(UPLOAD_ROUTE);

  await addPhoto();

  expect(
    await screen.findByRole('progressbar', {
      name: 'Uploading photo',
      value: { now: 100 },
    }),
  ).toBeOnTheScreen();
});

it('stores one photo when an upload is retried after a lost response', async () => {
  const { lead, task } = await renderTaskDetail();
  // A refetch would reveal the stored photo, and leave nothing to retry.
  const restore = proxy.failRequests('GET /tasks/:id', 429, 'rate_limited');
  proxy.dropNextResponse(UPLOAD_ROUTE);
  await addPhoto();
  await screen.findByText('Photo not uploaded');
  const release = proxy.holdRequests(UPLOAD_ROUTE);

  await pressButton('Retry upload');
  await proxy.waitForRequest(UPLOAD_ROUTE, 2);
  restore();
  release();

  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect((await lead.fetchTask(task)).photos).toHaveLength(1);
});

it('retries with the current version after a conflict', async () => {
  const { lead, task } = await renderTaskDetail();
  proxy.socket.withholdEvents();
  await lead.performTaskAction(task, 'priority', { priority: 'high' });
  await addPhoto();
  await screen.findByText('This task changed; review and retry');
  await screen.findByText('High');

  await pressButton('Retry upload');

  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});

it('discards a file that the server refuses as an image', async () => {
  await renderTaskDetail();
  device.photoPicker.pickPhoto.mockResolvedValueOnce({
    status: 'picked',
    photo: {
      previewUri: 'file:///photo.jpg',
      uploadPart: new File(['text'], 'photo.jpg'),
    },
  });
  await addPhoto();
  await screen.findByText('This file cannot be read as a photo.');

  await pressButton('Discard this photo');
  await pressButton('Discard photo');

  expect(screen.queryByText('Photo not uploaded')).not.toBeOnTheScreen();
});

it('reports an upload that fails after the user has left the task', async () => {
  await renderTaskDetail();
  proxy.holdRequests(UPLOAD_ROUTE);
  await addPhoto();
  await proxy.waitForRequest(UPLOAD_ROUTE);
  await pressButton('Back');

  disconnectNetwork();

  expect(
    await screen.findByRole('alert', { name: /^Photo not uploaded/ }),
  ).toBeOnTheScreen();
});

it('disables Complete task until the upload has finished', async () => {
  await renderTaskDetail();
  const release = proxy.holdRequests(UPLOAD_ROUTE);
  await addPhoto();
  await proxy.waitForRequest(UPLOAD_ROUTE);

  await pressButton('Complete');

  const button = await screen.findByRole('button', { name: 'Complete task' });
  expect(button).toBeDisabled();
  release();
  await waitFor(() => expect(button).toBeEnabled());
});

it('links to the system settings when the camera is denied', async () => {
  await renderTaskDetail();
  device.photoPicker.pickPhoto.mockResolvedValueOnce({
    status: 'permission_denied',
  });

  await addPhoto();
  await screen.findByText('Camera access is off');
  await pressButton('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('says when the device has no camera', async () => {
  await renderTaskDetail();
  device.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'unavailable' });

  await addPhoto();

  expect(
    await screen.findByText('The camera is not available'),
  ).toBeOnTheScreen();
});

it('reports a picker error', async () => {
  await renderTaskDetail();
  device.photoPicker.pickPhoto.mockRejectedValueOnce(new Error('no file'));

  await addPhoto();

  expect(await screen.findByText('Could not get that photo')).toBeOnTheScreen();
});

it('disables Add photo while offline', async () => {
  await renderTaskDetail();

  disconnectNetwork();

  expect(await screen.findByText('Connect to add photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

it('disables Add photo at 20 photos', async () => {
  const { lead, task } = await renderTaskDetail();

  await Promise.all(range(20).map(() => lead.addPhoto(task)));

  expect(
    await screen.findByText('A task holds up to 20 photos'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});
