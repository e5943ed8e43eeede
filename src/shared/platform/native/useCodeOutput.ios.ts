/** The camera output that decodes QR codes and barcodes with AVFoundation. */
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { ScannerViewProps } from '../serialScanner';

const CODE_TYPES: ScannedObjectType[] = [
  'aztec',
  'codabar',
  'code-39',
  'code-93',
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'interleaved-2-of-5',
  'itf-14',
  'pdf-417',
  'qr',
  'upc-e',
];

export function useCodeOutput({ onScan }: ScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: objects => {
      const value = objects.find(isScannedCode)?.value;
      if (value) {
        onScan(value);
      }
    },
  });
}
