/** One notification switch. It moves at once, and back if the save fails. */
import { useState } from 'react';

import type { NotifyPrefs } from '../../../shared/api/types';
import { showToast } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { getErrorMessage, t } from '../../../shared/i18n';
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
    error =>
      showToast({
        tone: 'danger',
        title: t('settings.preferenceFailed'),
        message: getErrorMessage(error),
      }),
  );
  return {
    isEnabled: update.isPending ? requestedValue : savedValue,
    setIsEnabled: update.run,
    isOffline,
  };
}
