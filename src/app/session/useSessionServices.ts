import { useEffect } from 'react';

import { useHistoryCacheUpdates } from '../../features/history';
import { useNoteQueueSender } from '../../features/notes';
import { useNotificationDelivery } from '../../features/notifications';
import { subscribeToForbiddenResponses } from '../../shared/api/apiClient';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { synchronize } from '../../shared/services/syncService';
import { useConnectionStore } from '../../shared/store/connectionStore';
import { startLiveUpdates } from './liveUpdates';
import { useRoleChangeToast } from './useRoleChangeToast';

/** Runs live updates, the note queue and alerts while a user is signed in. */
export function useSessionServices(): void {
  const isForeground = useIsForeground();
  const hasNetwork = useConnectionStore(state => state.hasNetwork);

  useEffect(() => {
    if (isForeground && hasNetwork) {
      return startLiveUpdates();
    }
  }, [isForeground, hasNetwork]);

  useEffect(() => subscribeToForbiddenResponses(() => void synchronize()), []);
  useHistoryCacheUpdates();
  useNoteQueueSender();
  useNotificationDelivery();
  useRoleChangeToast();
}
