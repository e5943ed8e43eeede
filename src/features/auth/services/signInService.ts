/** The authorization code flow with PKCE, through the hosted sign-in page. */
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import queryString from 'query-string';
import { z } from 'zod';

import {
  buildAuthorizationUrl,
  exchangeAuthorizationCode,
} from '../../../shared/api/oauthApi';
import { saveTokens } from '../../../shared/api/tokenStorage';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';

// The system can end the app while the user reads the mailed code, so the
// request is stored until its redirect arrives.
const PENDING_SIGN_IN_KEY = 'platen.pendingSignIn';

const pendingSignInSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
});

type PendingSignIn = z.infer<typeof pendingSignInSchema>;

function generateRandomToken(): string {
  return base64urlnopad.encode(randomBytes(32));
}

/** Returns null if `redirectUrl` does not answer the request with this `state`. */
function parseAuthorizationCode(
  redirectUrl: string,
  state: string,
): string | null {
  const { query } = queryString.parseUrl(redirectUrl);
  return query.state === state && typeof query.code === 'string'
    ? query.code
    : null;
}

async function redeemAuthorizationCode(
  code: string,
  codeVerifier: string,
): Promise<void> {
  const { authBrowser, secureStorage } = getPlatformAdapters();
  const { redirectUri } = authBrowser;
  await secureStorage.removeItem(PENDING_SIGN_IN_KEY);
  await saveTokens(
    await exchangeAuthorizationCode({ code, codeVerifier, redirectUri }),
  );
}

/** Obtains tokens. Resolves to false if the user closes the hosted page. */
export async function requestAuthorization(): Promise<boolean> {
  const { authBrowser, secureStorage } = getPlatformAdapters();
  const request: PendingSignIn = {
    state: generateRandomToken(),
    codeVerifier: generateRandomToken(),
  };
  await secureStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(request));

  const redirectUrl = await authBrowser.openAuthSession(
    buildAuthorizationUrl({
      redirectUri: authBrowser.redirectUri,
      state: request.state,
      codeChallenge: base64urlnopad.encode(
        sha256(utf8ToBytes(request.codeVerifier)),
      ),
    }),
  );
  if (redirectUrl === null) {
    return false;
  }
  const code = parseAuthorizationCode(redirectUrl, request.state);
  if (code === null) {
    throw new Error('sign-in redirect has no code or an unexpected state');
  }
  await redeemAuthorizationCode(code, request.codeVerifier);
  return true;
}

/** Obtains tokens if the redirect of a pending sign-in launched the app. */
export async function resumeAuthorization(): Promise<void> {
  const { authBrowser, secureStorage } = getPlatformAdapters();
  const launchUrl = await authBrowser.getLaunchUrl();
  const json = await secureStorage.getItem(PENDING_SIGN_IN_KEY);
  if (launchUrl === null || json === null) {
    return;
  }
  const request = pendingSignInSchema.parse(JSON.parse(json));
  const code = parseAuthorizationCode(launchUrl, request.state);
  if (code !== null) {
    await redeemAuthorizationCode(code, request.codeVerifier);
  }
}
