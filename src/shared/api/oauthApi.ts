/** The server's OAuth endpoints (RFC 6749, RFC 7009, RFC 7636). */
import queryString from 'query-string';

import { toApiError } from './apiError';
import { createHttpClient, getApiUrl } from './httpClient';
import type { Tokens } from './tokenStorage';
import type { TokenResponse } from './types';

const CLIENT_ID = 'platen-app';

const oauthClient = createHttpClient();
oauthClient.interceptors.response.use(null, (error: unknown) =>
  Promise.reject(toApiError(error)),
);

function encodeParameters(parameters: Record<string, string>): string {
  return queryString.stringify({ ...parameters, client_id: CLIENT_ID });
}

async function requestTokens(
  path: string,
  parameters: Record<string, string>,
): Promise<Tokens> {
  const { data } = await oauthClient.post<TokenResponse>(
    path,
    encodeParameters(parameters),
  );
  return { accessToken: data.access_token, refreshToken: data.refresh_token };
}

export function buildAuthorizationUrl(request: {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}): string {
  const query = encodeParameters({
    response_type: 'code',
    redirect_uri: request.redirectUri,
    state: request.state,
    code_challenge: request.codeChallenge,
    code_challenge_method: 'S256',
  });
  return `${getApiUrl()}/auth/authorize?${query}`;
}

export function exchangeAuthorizationCode(grant: {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}): Promise<Tokens> {
  return requestTokens('/auth/token', {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
}

export function exchangeRefreshToken(refreshToken: string): Promise<Tokens> {
  return requestTokens('/auth/refresh', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}

export async function revokeRefreshToken(refreshToken: string): Promise<void> {
  await oauthClient.post(
    '/auth/logout',
    encodeParameters({ token: refreshToken }),
  );
}
