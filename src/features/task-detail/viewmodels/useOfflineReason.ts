/** The reason that a sheet gives for its disabled controls while offline. */
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';

export function useOfflineReason(): string | null {
  return useIsOffline() ? t('taskDetail.offline.change') : null;
}
