/**
 * The camera output that decodes QR codes and barcodes on Android, with ML Kit.
 * iOS resolves useCodeOutput.ios.ts instead.
 */
import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { ScannerViewProps } from '../serialScanner';

// The hook recreates its output whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

export function useCodeOutput({
  onScan,
  onError,
}: ScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const value = barcodes[0]?.rawValue;
      if (value) {
        onScan(value);
      }
    },
    onError,
  });
}
