/** The organization's settings. A control moves at once, and back if the save fails. */
import { clamp, xor } from 'es-toolkit';

import { isSessionEndError, toApiError } from '../../../shared/api/apiError';
import type { Feature } from '../../../shared/api/types';
import { showFailureToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useProfile } from '../../../shared/store/sessionStore';
import {
  type SettingsUpdater,
  updateSettings,
  usePendingSettingsStore,
} from '../services/settingsService';

const MIN_TASK_LIMIT = 1;
const MAX_TASK_LIMIT = 50;

function changeSettings(updater: SettingsUpdater): void {
  updateSettings(updater).catch((error: unknown) => {
    if (!isSessionEndError(toApiError(error))) {
      showFailureToast(t('admin.settings.saveFailed'), error);
    }
  });
}

export function useOrganizationSettingsViewModel() {
  const savedSettings = useProfile().organization.settings;
  const pendingChanges = usePendingSettingsStore(state => state.changes);
  const isOffline = useIsOffline();
  const settings = { ...savedSettings, ...pendingChanges };
  return {
    ...settings,
    isOffline,
    canDecreaseLimit: !isOffline && settings.maxActivePerTech > MIN_TASK_LIMIT,
    canIncreaseLimit: !isOffline && settings.maxActivePerTech < MAX_TASK_LIMIT,
    toggleSelfClaim: () =>
      changeSettings(({ selfClaim }) => ({ selfClaim: !selfClaim })),
    toggleFeature: (feature: Feature) =>
      changeSettings(({ features }) => ({
        features: xor(features, [feature]),
      })),
    changeLimit: (step: number) =>
      changeSettings(({ maxActivePerTech }) => ({
        maxActivePerTech: clamp(
          maxActivePerTech + step,
          MIN_TASK_LIMIT,
          MAX_TASK_LIMIT,
        ),
      })),
  };
}
