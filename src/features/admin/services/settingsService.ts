/**
 * Saves the organization's settings with one request in flight. Changes made
 * meanwhile are merged and sent next, so none is lost or reordered.
 */
import { create } from 'zustand';

import { apiClient } from '../../../shared/api/apiClient';
import type { OrganizationSettings } from '../../../shared/api/types';
import { updateStoredProfile } from '../../../shared/services/profileService';
import { getProfile } from '../../../shared/store/sessionStore';

type SettingsChanges = Partial<OrganizationSettings>;
export type SettingsUpdater = (
  settings: OrganizationSettings,
) => SettingsChanges;

/** The changes that the screen shows before the server has confirmed them. */
export const usePendingSettingsStore = create<{
  changes: SettingsChanges | null;
}>(() => ({ changes: null }));

function getPendingChanges(): SettingsChanges | null {
  return usePendingSettingsStore.getState().changes;
}

async function sendPendingChanges(): Promise<void> {
  const changes = getPendingChanges();
  const { data: settings } = await apiClient.patch<OrganizationSettings>(
    '/admin/settings',
    changes,
  );
  updateStoredProfile(({ organization }) => ({
    organization: { ...organization, settings },
  }));
  if (getPendingChanges() !== changes) {
    await sendPendingChanges();
  }
}

/**
 * Applies `updater` to the displayed settings. A failure discards every pending
 * change, and rejects only the call that started the requests.
 */
export async function updateSettings(updater: SettingsUpdater): Promise<void> {
  const earlierChanges = getPendingChanges();
  const settings = { ...getProfile().organization.settings, ...earlierChanges };
  usePendingSettingsStore.setState({
    changes: { ...earlierChanges, ...updater(settings) },
  });
  if (earlierChanges !== null) {
    return;
  }
  try {
    await sendPendingChanges();
  } finally {
    usePendingSettingsStore.setState({ changes: null });
  }
}
