/** Saves which kinds of notification the user receives. */
import { apiClient } from '../../../shared/api/apiClient';
import type { NotifyPrefs, ProfileUpdate } from '../../../shared/api/types';
import { updateStoredProfile } from '../../../shared/services/profileService';

export async function updatePreference(
  name: keyof NotifyPrefs,
  isEnabled: boolean,
): Promise<void> {
  const update: ProfileUpdate = { notifyPrefs: { [name]: isEnabled } };
  await apiClient.patch('/me', update);
  // The response can predate a change of another preference, so it is not stored.
  updateStoredProfile(({ user }) => ({
    user: { ...user, notifyPrefs: { ...user.notifyPrefs, [name]: isEnabled } },
  }));
}
