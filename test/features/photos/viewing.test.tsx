/** Thumbnails and the full-screen viewer. */
import { screen, waitFor } from '@testing-library/react-native';

import { saveTokens } from '../../../src/shared/api/tokenStorage';
import { disconnectNetwork, pressButton, proxy } from '../../support';
import { renderTaskDetail } from '../../support/taskDetail';

async function renderTaskWithPhoto() {
  const context = await renderTaskDetail();
  const { lead, task } = context;
  const photo = await lead.addPhoto(task);
  await screen.findByRole('button', { name: 'Photo 1 of 1', busy: false });
  const { data } = await lead.api.get<ArrayBuffer>(
    `/tasks/${task.id}/photos/${photo.id}`,
    { responseType: 'arraybuffer' },
  );
  return {
    ...context,
    fullSizeSource: {
      uri: `data:image/jpeg;base64,${Buffer.from(data).toString('base64')}`,
    },
  };
}

function getViewerImage() {
  return screen.getByLabelText('Photo by Leo Marsh');
}

it('shows the full-size file in the viewer', async () => {
  const { fullSizeSource } = await renderTaskWithPhoto();

  await pressButton('Photo 1 of 1');

  await waitFor(() =>
    expect(getViewerImage()).toHaveProp('source', fullSizeSource),
  );
});

it('refreshes an access token that the download route refuses', async () => {
  const { technician, fullSizeSource } = await renderTaskWithPhoto();
  await saveTokens({
    ...(await technician.createTokens()),
    accessToken: 'expired',
  });

  await pressButton('Photo 1 of 1');

  await waitFor(() =>
    expect(getViewerImage()).toHaveProp('source', fullSizeSource),
  );
  expect(proxy.countRequests('POST /auth/refresh')).toBe(1);
});

it('downloads again on Retry', async () => {
  const { fullSizeSource } = await renderTaskWithPhoto();
  const restore = proxy.failRequests(
    'GET /tasks/:id/photos/:photoId',
    429,
    'rate_limited',
  );
  await pressButton('Photo 1 of 1');
  await screen.findByText('Could not load this photo');

  restore();
  await pressButton('Retry');

  await waitFor(() =>
    expect(getViewerImage()).toHaveProp('source', fullSizeSource),
  );
});

it('shows the thumbnail in the viewer while offline', async () => {
  await renderTaskWithPhoto();
  disconnectNetwork();

  await pressButton('Photo 1 of 1');

  expect(
    await screen.findByText(/^Connect to see this photo/),
  ).toBeOnTheScreen();
  expect(getViewerImage()).toBeOnTheScreen();
});

it('steps to the next photo', async () => {
  const { admin, task } = await renderTaskWithPhoto();
  await admin.addPhoto(task);
  await pressButton('Photo 1 of 2');

  await pressButton('Next photo');

  expect(
    screen.getByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it('closes the viewer', async () => {
  await renderTaskWithPhoto();
  await pressButton('Photo 1 of 1');

  await pressButton('Close photo');

  expect(
    screen.queryByRole('heading', { name: 'Photo 1 of 1' }),
  ).not.toBeOnTheScreen();
});

it('removes Add photo but keeps existing photos when the feature is off', async () => {
  const { organization } = await renderTaskWithPhoto();

  await organization.updateSettings({ features: [] });

  await waitFor(() => {
    expect(
      screen.queryByRole('button', { name: 'Add photo' }),
    ).not.toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeOnTheScreen();
  });
});
