/** Silent refresh of the access token, one request at a time. */
import { setSessionStatus } from '../store/sessionStore';
import { ApiError, toApiError } from './apiError';
import { exchangeRefreshToken } from './oauthApi';
import {
  clearTokens,
  getTokens,
  saveTokens,
  type Tokens,
} from './tokenStorage';

const pendingRefreshes = new WeakMap<Tokens, Promise<void>>();

async function rotateTokens(tokens: Tokens): Promise<void> {
  try {
    const nextTokens = await exchangeRefreshToken(tokens.refreshToken);
    // The user may have signed out while the request was in flight.
    if (getTokens() === tokens) {
      await saveTokens(nextTokens);
    }
  } catch (error) {
    const { status, message } = toApiError(error);
    if (status !== 400 && status !== 401) {
      throw error;
    }
    if (getTokens() === tokens) {
      setSessionStatus('expired');
      await clearTokens();
    }
    throw new ApiError('unauthenticated', `refresh rejected: ${message}`, 401);
  }
}

/**
 * Replaces `tokens` with their successors; concurrent callers share one request.
 * A rejection by the server ends the session, and a network error does not.
 */
export function refreshTokens(tokens: Tokens): Promise<void> {
  const refresh =
    pendingRefreshes.get(tokens) ??
    rotateTokens(tokens).finally(() => pendingRefreshes.delete(tokens));
  pendingRefreshes.set(tokens, refresh);
  return refresh;
}
