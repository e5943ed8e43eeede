/** A task's photos: adding, uploading, viewing, and their failures. */
import { range } from 'es-toolkit';

import { openSampleTask } from '../sampleTask';
import type { ScenarioContext, Scenarios } from '../scenario';

const UPLOAD_ROUTE = 'POST /tasks/:id/photos';

function scrollToPhotos({ page }: ScenarioContext): Promise<void> {
  return page
    .getByRole('heading', { name: 'Linked issues' })
    .evaluate(heading => heading.scrollIntoView());
}

export const scenarios: Scenarios = {
  async upload(context) {
    const { capture, page, pressButton, proxy } = context;
    const { admin, task } = await openSampleTask(
      context,
      {},
      { photoResult: 'picked' },
    );
    await admin.addPhoto(task);
    await pressButton('Add photo');
    await capture('source');
    const restore = proxy.failRequests(UPLOAD_ROUTE, 429, 'rate_limited');
    await pressButton('Take photo');
    await page.getByText('Photo not uploaded').waitFor();
    await scrollToPhotos(context);
    await capture('upload-failed');
    await pressButton('Discard this photo');
    await capture('upload-discard');
    await pressButton('Keep it');
    await pressButton('Complete');
    await capture('upload-failed-complete');
    await pressButton('Not yet');
    restore();
    const release = proxy.holdRequests(UPLOAD_ROUTE);
    await pressButton('Retry upload');
    await capture('uploading');
    release();
    await page.getByRole('button', { name: 'Photo 2 of 2' }).waitFor();
    await context.disconnectNetwork();
    await scrollToPhotos(context);
    await capture('offline');
    await pressButton('Photo 1 of 2');
    await capture('viewer-offline');
  },

  async viewer(context) {
    const { capture, page, pressButton, proxy } = context;
    const { technician, task } = await openSampleTask(context);
    await Promise.all(range(20).map(() => technician.addPhoto(task)));
    await page.getByRole('button', { name: 'Photo 20 of 20' }).waitFor();
    await scrollToPhotos(context);
    await capture('limit');
    await pressButton('Photo 2 of 20');
    await capture('viewer');
    await pressButton('Zoom in');
    await capture('viewer-zoomed');
    await pressButton('Close photo');
    proxy.failRequests('GET /tasks/:id/photos/:photoId', 429, 'rate_limited');
    await pressButton('Photo 12 of 20');
    await capture('viewer-error');
  },

  async denied(context) {
    await openSampleTask(context, {}, { photoResult: 'permission_denied' });
    await context.pressButton('Add photo');
    await context.pressButton('Take photo');
    await context.page.getByText('Camera access is off').waitFor();
    await context.capture('camera-denied');
  },
};
