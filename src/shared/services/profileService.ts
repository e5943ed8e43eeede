/** Loads the profile, and removes the data that changed permissions may hide. */
import { isEqual } from 'es-toolkit';

import { apiClient } from '../api/apiClient';
import { restartPendingReads } from '../api/pendingRequests';
import type { Profile } from '../api/types';
import { retainRecentTasks } from '../store/printerStore';
import { getProfile, setProfile, useSessionStore } from '../store/sessionStore';
import { isTaskListed } from '../store/taskScopes';
import { retainTasks, useTaskStore } from '../store/taskStore';

/**
 * Keeps only the tasks on the user's lists; the next synchronization restores
 * the others that are still visible. Tombstones go, since a removed task can
 * become visible at the same version.
 */
export function resetTaskVisibility(): void {
  const profile = getProfile();
  restartPendingReads();
  useTaskStore.setState({ tombstones: {} });
  retainTasks(task => isTaskListed(task, profile));
  retainRecentTasks(task => isTaskListed(task, profile));
}

export async function fetchProfile(): Promise<void> {
  const { data: profile } = await apiClient.get<Profile>('/me');
  const previousProfile = useSessionStore.getState().profile;
  setProfile(profile);
  if (
    previousProfile &&
    !isEqual(previousProfile.permissions, profile.permissions)
  ) {
    resetTaskVisibility();
  }
}

/** Applies a change that the server has accepted to the stored profile. */
export function updateStoredProfile(
  getChanges: (profile: Profile) => Partial<Profile>,
): void {
  // A read that began before the write would restore the previous values.
  restartPendingReads();
  const profile = getProfile();
  setProfile({ ...profile, ...getChanges(profile) });
}
