import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '@/shared/device/capture';
import {useBarcodeOutput} from './useBarcodeOutput';

/** CameraX cancels an operation that another one replaces, and the session keeps running. */
const CANCELED_OPERATION_MESSAGE = /OperationCanceledException/;

export function BarcodeCamera({
  isTorchOn,
  onCode,
  onError,
}: BarcodeCameraProps): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const output = useBarcodeOutput({onCode, onError});
  const [isStarted, setIsStarted] = useState(false);
  const [hasUsedTorch, setHasUsedTorch] = useState(false);
  if (isTorchOn && !hasUsedTorch) {
    setHasUsedTorch(true);
  }
  // Android rejects any torch mode, even 'off', until the session runs.
  const canSetTorch = hasTorch && isStarted && hasUsedTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  function reportFatalError(error: Error): void {
    if (!CANCELED_OPERATION_MESSAGE.test(error.message)) {
      onError();
    }
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position, a phone without that camera reports it to onError.
      device="back"
      outputs={[output]}
      isActive
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView supports neither rounded corners nor views above it.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={reportFatalError}
    />
  );
}
