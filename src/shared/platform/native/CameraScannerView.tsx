/** The back camera's preview, which reports the codes that it sees. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { ScannerViewProps } from '../serialScanner';
import { useCodeOutput } from './useCodeOutput';

export function CameraScannerView(props: ScannerViewProps) {
  const { isActive, isTorchOn, onError } = props;
  const codeOutput = useCodeOutput(props);
  const backCamera = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);

  // Android rejects every torchMode, even 'off', unless the session is running
  // on a camera that has a torch.
  const canSetTorch = isActive && isRunning && backCamera?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      // With a position instead of a device, a missing camera reaches onError.
      device="back"
      outputs={[codeOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
