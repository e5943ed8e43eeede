import { ApiError } from '../api/apiError';

/** What a screen needs to show its loading, error and pull-to-refresh states. */
export type LoadState = {
  /** True while there is neither content nor an error. */
  isLoading: boolean;
  hasContent: boolean;
  error: ApiError | null;
  isRefreshing: boolean;
  refresh: () => void;
};

const OFFLINE_ERROR = new ApiError('network', 'offline without cached content');

/** While offline, the banner explains cached content; no content is an error. */
export function getLoadStatus(
  hasContent: boolean,
  requestError: ApiError | null,
  isOffline: boolean,
): Pick<LoadState, 'isLoading' | 'hasContent' | 'error'> {
  const offlineError = hasContent ? null : OFFLINE_ERROR;
  const error = isOffline ? offlineError : requestError;
  return { isLoading: !hasContent && error === null, hasContent, error };
}
