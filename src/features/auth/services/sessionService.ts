/** Starts, restores and ends the user's session. */
import { isSessionEndError, toApiError } from '../../../shared/api/apiError';
import { revokeRefreshToken } from '../../../shared/api/oauthApi';
import { abortPendingRequests } from '../../../shared/api/pendingRequests';
import { runInBackground } from '../../../shared/api/runInBackground';
import {
  clearTokens,
  getTokens,
  loadTokens,
} from '../../../shared/api/tokenStorage';
import { fetchProfile } from '../../../shared/services/profileService';
import {
  setProfile,
  setSessionStatus,
  useSessionStore,
} from '../../../shared/store/sessionStore';
import { requestAuthorization, resumeAuthorization } from './signInService';

/** Loads the profile of a session that has tokens and no cached profile. */
export async function loadInitialProfile(): Promise<void> {
  try {
    await fetchProfile();
  } catch (error) {
    if (!isSessionEndError(toApiError(error))) {
      setSessionStatus('profile_unavailable');
    }
  }
}

export async function signIn(): Promise<void> {
  if (await requestAuthorization()) {
    await loadInitialProfile();
  }
}

/** Opens the stored session at launch. With a cached profile it needs no network. */
export async function restoreSession(): Promise<void> {
  try {
    await useSessionStore.persist.rehydrate();
    const { profile } = useSessionStore.getState();
    if ((await loadTokens()) && profile) {
      return setProfile(profile);
    }
    await resumeAuthorization();
  } catch (error) {
    setSessionStatus('sign_in_failed');
    throw error;
  }
  return getTokens() ? loadInitialProfile() : setSessionStatus('signed_out');
}

/** Signs out at once. Offline, the server's session is left to expire. */
export async function signOut(): Promise<void> {
  const tokens = getTokens();
  abortPendingRequests();
  setSessionStatus('signed_out');
  await clearTokens();
  if (tokens) {
    runInBackground(revokeRefreshToken(tokens.refreshToken));
  }
}
