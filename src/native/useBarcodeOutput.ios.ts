import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '@/shared/device/capture';

// A new array on each render would reconfigure the camera session.
const BARCODE_TYPES: ScannedObjectType[] = [
  'code-128',
  'code-39',
  'ean-13',
  'interleaved-2-of-5',
  'itf-14',
  'qr',
  'data-matrix',
];

/** iOS decodes with AVFoundation, because the ML Kit pod does not build for current simulators. */
export function useBarcodeOutput({
  onCode,
}: Pick<BarcodeCameraProps, 'onCode'>): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .flatMap(object => object.value ?? [])
        .forEach(code => onCode(code)),
  });
}
