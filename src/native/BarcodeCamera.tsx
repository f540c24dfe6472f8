import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '@/shared/device/capture';
import {useBarcodeOutput} from './useBarcodeOutput';

export function BarcodeCamera({
  isTorchOn,
  onCode,
  onError,
}: BarcodeCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useBarcodeOutput({onCode, onError});
  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive
      torchMode={device.hasTorch ? torchMode : undefined}
      allowHapticsAndSystemSoundsPlayback
      onError={onError}
    />
  );
}
