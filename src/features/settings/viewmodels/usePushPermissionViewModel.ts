/** The notification permission, read again on return from the system settings. */
import { useEffect, useState } from 'react';

import { runInBackground } from '../../../shared/api/runInBackground';
import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import type { PermissionStatus } from '../../../shared/platform/permissionStatus';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { useProfile } from '../../../shared/store/sessionStore';
import { registerDevice } from '../../notifications';

export function usePushPermissionViewModel() {
  const { pushGateway, openSystemSettings } = getPlatformAdapters();
  const { features } = useProfile().organization.settings;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      runInBackground(pushGateway.permissionStatus().then(setStatus));
    }
  }, [isForeground, pushGateway]);

  async function requestPushPermission(): Promise<void> {
    setStatus(await pushGateway.requestPermission());
    await registerDevice();
  }

  return {
    status,
    hasEmailAlerts: features.includes('email_alerts'),
    requestPushPermission: () => runInBackground(requestPushPermission()),
    openSystemSettings: () => runInBackground(openSystemSettings()),
  };
}
