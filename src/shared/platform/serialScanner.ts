import type { ComponentType } from 'react';

import type { PermissionStatus } from './permissionStatus';

export type ScannerViewProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code, so values repeat. */
  onScan: (value: string) => void;
  onError: (error: Error) => void;
};

/** Reads QR codes and barcodes with the back camera. */
export interface SerialScanner {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
