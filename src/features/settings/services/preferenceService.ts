/** Saves which kinds of notification the user receives. */
import { apiClient } from '../../../shared/api/apiClient';
import type {
  NotifyPrefs,
  Profile,
  ProfileUpdate,
} from '../../../shared/api/types';
import { setProfile } from '../../../shared/store/sessionStore';

export async function updatePreference(
  name: keyof NotifyPrefs,
  isEnabled: boolean,
): Promise<void> {
  const update: ProfileUpdate = { notifyPrefs: { [name]: isEnabled } };
  const { data } = await apiClient.patch<Profile>('/me', update);
  setProfile(data);
}
