import { useEffect, useEffectEvent } from 'react';

import type { ScannerViewProps } from '../../src/shared/platform/serialScanner';

/** A camera view that reports an error instead of starting. */
export function FailingScannerView({ onError }: ScannerViewProps): null {
  const reportError = useEffectEvent(onError);
  useEffect(() => reportError(new Error('cameraState=failing')), []);
  return null;
}
