/** One notification switch. It moves at once, and back if the save fails. */
import { useState } from 'react';

import type { NotifyPrefs } from '../../../shared/api/types';
import { showFailureToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useProfile } from '../../../shared/store/sessionStore';
import { updatePreference } from '../services/preferenceService';

export function usePreferenceViewModel(name: keyof NotifyPrefs) {
  const savedValue = useProfile().user.notifyPrefs[name];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const isOffline = useIsOffline();
  const update = useAsyncAction(
    (isEnabled: boolean) => {
      setRequestedValue(isEnabled);
      return updatePreference(name, isEnabled);
    },
    error => showFailureToast(t('settings.preferenceFailed'), error),
  );
  return {
    isEnabled: update.isPending ? requestedValue : savedValue,
    setIsEnabled: update.run,
    isOffline,
  };
}
