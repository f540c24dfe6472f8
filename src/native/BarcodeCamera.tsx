import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '@/shared/device/capture';
import {useBarcodeOutput} from './useBarcodeOutput';

export function BarcodeCamera({
  isTorchOn,
  onCode,
  onError,
}: BarcodeCameraProps): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const output = useBarcodeOutput({onCode, onError});
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position, a phone without that camera reports it to onError.
      device="back"
      outputs={[output]}
      isActive
      torchMode={hasTorch ? torchMode : undefined}
      // Android's default SurfaceView supports neither rounded corners nor views above it.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onError={onError}
    />
  );
}
