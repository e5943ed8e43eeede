/** A photo upload times out on inactivity, and not on its total duration. */
import { CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { range } from 'es-toolkit';

import {
  postPhoto,
  UPLOAD_INACTIVITY_TIMEOUT_MS,
} from '../../../src/features/photos/services/photoApi';
import { apiClient } from '../../../src/shared/api/apiClient';
import { abortPendingRequests } from '../../../src/shared/api/pendingRequests';

/** Starts an upload on a transport that answers only when the test says so. */
async function startUpload() {
  let finishRequest = () => {};
  const request = new Promise<InternalAxiosRequestConfig>(resolveRequest => {
    apiClient.defaults.adapter = config =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () =>
          reject(new CanceledError()),
        );
        finishRequest = () =>
          resolve({
            config,
            data: {},
            headers: {},
            status: 201,
            statusText: '',
          });
        resolveRequest(config);
      });
  });
  const outcome = postPhoto(
    { id: 'task', version: 1 },
    { id: 'photo', uploadPart: new Blob([]) },
    () => {},
  ).then(
    () => 'uploaded',
    (error: { code: string }) => error.code,
  );
  return { config: await request, finishRequest, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lets a slow upload finish while it makes progress', async () => {
  const { config, finishRequest, outcome } = await startUpload();

  for (const loaded of range(10)) {
    jest.advanceTimersByTime(UPLOAD_INACTIVITY_TIMEOUT_MS - 1);
    config.onUploadProgress?.({ loaded, bytes: 1, lengthComputable: false });
  }
  finishRequest();

  expect(config.timeout).toBe(0);
  expect(await outcome).toBe('uploaded');
});

it('rejects with timeout when the upload makes no progress', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(UPLOAD_INACTIVITY_TIMEOUT_MS);

  expect(await outcome).toBe('timeout');
});

it('rejects with cancelled when the session ends', async () => {
  const { outcome } = await startUpload();

  abortPendingRequests();

  expect(await outcome).toBe('cancelled');
});
