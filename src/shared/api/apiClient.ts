/**
 * The axios instance for the signed-in user. It refreshes an expired token,
 * tracks whether the server is reachable, and rejects with `ApiError`.
 */
import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { setServerReachable } from '../store/connectionStore';
import { setSessionStatus } from '../store/sessionStore';
import { type ApiError, toApiError } from './apiError';
import { createHttpClient } from './httpClient';
import { getAbortSignal, isRestartedSignal } from './pendingRequests';
import { refreshTokens } from './tokenRefresh';
import { getTokens, type Tokens } from './tokenStorage';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetryAfterRefresh?: boolean;
  }
}

const forbiddenListeners = new Set<() => void>();

/** Calls `listener` after each `forbidden` response. Returns the unsubscribe function. */
export function subscribeToForbiddenResponses(
  listener: () => void,
): () => void {
  forbiddenListeners.add(listener);
  return () => forbiddenListeners.delete(listener);
}

function formatAuthorization(tokens: Tokens | null): string | null {
  return tokens && `Bearer ${tokens.accessToken}`;
}

function authorizeRequest(
  config: InternalAxiosRequestConfig,
): InternalAxiosRequestConfig {
  config.headers.Authorization = formatAuthorization(getTokens());
  config.signal ??= getAbortSignal(config.method);
  return config;
}

async function retryRequest(error: unknown): Promise<AxiosResponse> {
  if (!axios.isAxiosError(error) || error.config === undefined) {
    throw error;
  }
  const { config, response } = error;
  if (isRestartedSignal(config.signal)) {
    return apiClient({ ...config, signal: getAbortSignal(config.method) });
  }
  const tokens = getTokens();
  if (response?.status !== 401 || config.isRetryAfterRefresh || !tokens) {
    throw error;
  }
  // Another request may have refreshed the token since this one was sent.
  if (config.headers.Authorization === formatAuthorization(tokens)) {
    await refreshTokens(tokens).catch((refreshError: unknown) => {
      // A refresh can outlast the session. The retry then rejects as cancelled.
      if (!config.signal?.aborted) {
        throw refreshError;
      }
    });
  }
  return apiClient({ ...config, isRetryAfterRefresh: true });
}

function recordSuccess(response: AxiosResponse): AxiosResponse {
  setServerReachable(true);
  return response;
}

function recordFailure({ code }: ApiError): void {
  if (code === 'network') {
    setServerReachable(false);
  } else if (code === 'not_authorized') {
    setSessionStatus('not_authorized');
  } else if (code === 'forbidden') {
    forbiddenListeners.forEach(listener => listener());
  }
}

export const apiClient = createHttpClient();
apiClient.interceptors.request.use(authorizeRequest);
apiClient.interceptors.response.use(null, retryRequest);
apiClient.interceptors.response.use(recordSuccess, (error: unknown) => {
  const apiError = toApiError(error);
  recordFailure(apiError);
  throw apiError;
});
