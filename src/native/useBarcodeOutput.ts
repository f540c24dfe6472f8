import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {BarcodeCameraProps} from '@/shared/device/capture';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'code-128',
  'code-39',
  'ean-13',
  'upc-a',
  'itf',
  'qr-code',
  'data-matrix',
];

/** Android decodes with ML Kit. */
export function useBarcodeOutput({
  onCode,
  onError,
}: Pick<BarcodeCameraProps, 'onCode' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    outputResolution: 'full',
    onBarcodeScanned: barcodes =>
      barcodes
        .flatMap(barcode => barcode.rawValue ?? [])
        .forEach(code => onCode(code)),
    onError,
  });
}
