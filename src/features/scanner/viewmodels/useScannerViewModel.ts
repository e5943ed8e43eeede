/** The camera's permission, failure and torch state, and the codes it reads. */
import { useEffect, useRef, useState } from 'react';

import { runInBackground } from '../../../shared/api/runInBackground';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import type { PermissionStatus } from '../../../shared/platform/permissionStatus';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';

/** Why the camera is not shown. Each kind has one action that resolves it. */
export type CameraPromptKind = 'explanation' | 'denied' | 'blocked' | 'failed';

function getPermissionPrompt(
  permission: PermissionStatus | null,
  wasRequested: boolean,
): CameraPromptKind | null {
  if (permission === 'denied') {
    return wasRequested ? 'denied' : 'explanation';
  }
  return permission === 'blocked' ? 'blocked' : null;
}

export function useScannerViewModel(onScan: (serial: string) => void) {
  const { serialScanner, openSystemSettings } = getPlatformAdapters();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [wasRequested, setWasRequested] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const reportedSerials = useRef(new Set<string>());

  // The permission can change in the system settings while the app is in the
  // background. Clearing `error` repeats the check too.
  useEffect(() => {
    if (isForeground && error === null) {
      serialScanner.getPermissionStatus().then(setPermission, setError);
    }
  }, [error, isForeground, serialScanner]);

  const permissionRequest = useAsyncAction(async () => {
    setPermission(await serialScanner.requestPermission());
    setWasRequested(true);
  }, setError);

  const promptKind = error
    ? 'failed'
    : getPermissionPrompt(permission, wasRequested);

  function resolvePrompt(): void {
    if (promptKind === 'failed') {
      setError(null);
    } else if (promptKind === 'blocked') {
      runInBackground(openSystemSettings());
    } else {
      permissionRequest.run();
    }
  }

  function reportCode(code: string): void {
    const serial = code.trim();
    if (serial !== '' && !reportedSerials.current.has(serial)) {
      reportedSerials.current.add(serial);
      onScan(serial);
    }
  }

  return {
    promptKind,
    resolvePrompt,
    isCameraVisible: permission === 'granted' && error === null,
    isCameraActive: isForeground,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportCode,
    reportError: setError,
  };
}
