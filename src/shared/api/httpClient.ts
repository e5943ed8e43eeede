/** The server address, and the settings that all axios instances share. */
import axios, { AxiosError, type AxiosInstance } from 'axios';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** When the request was sent, in epoch milliseconds. */
    startTime?: number;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

let apiUrl = '';

export function setApiUrl(url: string): void {
  apiUrl = url;
}

export function getApiUrl(): string {
  return apiUrl;
}

// React Native on Android reports OkHttp's call timeout as a network error.
function classifyTimeout(error: unknown): never {
  if (axios.isAxiosError(error) && error.code === AxiosError.ERR_NETWORK) {
    const { startTime, timeout } = error.config ?? {};
    if (startTime && timeout && Date.now() - startTime >= timeout) {
      error.code = AxiosError.ETIMEDOUT;
    }
  }
  throw error;
}

export function createHttpClient(): AxiosInstance {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use(config => ({
    ...config,
    baseURL: apiUrl,
    startTime: Date.now(),
  }));
  client.interceptors.response.use(null, classifyTimeout);
  return client;
}
