/** Timeouts on a transport that, like Android's, reports only network errors. */
import { AxiosError } from 'axios';

import { toApiError } from '../../../src/shared/api/apiError';
import {
  createHttpClient,
  REQUEST_TIMEOUT_MS,
} from '../../../src/shared/api/httpClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['timeout', REQUEST_TIMEOUT_MS, REQUEST_TIMEOUT_MS],
  ['network', REQUEST_TIMEOUT_MS - 1, REQUEST_TIMEOUT_MS],
  ['network', REQUEST_TIMEOUT_MS, 0],
])(
  'rejects with %s for a network error after %i ms with timeout=%i',
  async (expectedCode, durationMs, timeout) => {
    const request = createHttpClient().get('/me', {
      timeout,
      adapter: config => {
        jest.advanceTimersByTime(durationMs);
        return Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
      },
    });

    expect(await request.catch(toApiError)).toMatchObject({
      code: expectedCode,
    });
  },
);
