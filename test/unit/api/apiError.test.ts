import { AxiosError } from 'axios';

import { toApiError } from '../../../src/shared/api/apiError';

function createResponseError(status: number, data: unknown) {
  return Object.assign(new AxiosError('failed'), {
    response: { status, data },
  });
}

it.each([
  ['a timeout', 'timeout', new AxiosError('failed', AxiosError.ETIMEDOUT)],
  [
    'an aborted request',
    'cancelled',
    new AxiosError('failed', AxiosError.ERR_CANCELED),
  ],
  [
    'a missing response',
    'network',
    new AxiosError('failed', AxiosError.ERR_NETWORK),
  ],
  [
    'a proxy’s 502 page',
    'service_unavailable',
    createResponseError(502, '<html>'),
  ],
  [
    'an error body',
    'version_conflict',
    createResponseError(409, { code: 'version_conflict' }),
  ],
  ['a 500 without a body', 'unexpected', createResponseError(500, null)],
  ['another exception', 'unexpected', new TypeError('failed')],
])('maps %s to the code %s', (_description, expectedCode, error) => {
  expect(toApiError(error).code).toBe(expectedCode);
});
