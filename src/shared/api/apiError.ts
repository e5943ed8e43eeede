/** The one error type that API calls reject with. */
import axios, { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

export type ApiErrorCode =
  ErrorCode | 'network' | 'timeout' | 'cancelled' | 'unexpected';

// A reverse proxy sends these, without an error body, while the server is down.
const UNAVAILABLE_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!axios.isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return new ApiError('unexpected', String(error));
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('cancelled', error.message);
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', error.message);
  }
  // A status below 400 means that the connection closed during the body.
  if (error.response === undefined || error.response.status < 400) {
    return new ApiError('network', error.message);
  }
  const { status, data } = error.response;
  if (UNAVAILABLE_STATUSES.includes(status)) {
    return new ApiError('service_unavailable', error.message, status);
  }
  return new ApiError(
    data?.code ?? 'unexpected',
    data?.message ?? error.message,
    status,
    data?.fieldErrors ?? {},
  );
}

/** True when a request failed because the user's session ended. */
export function isSessionEndError({ code }: ApiError): boolean {
  return ['cancelled', 'unauthenticated', 'not_authorized'].includes(code);
}
