import {useRef} from 'react';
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

/** Two seconds of consecutive failures mean that the decoder is broken, rather than a frame. */
const MAX_FAILED_FRAME_COUNT = 60;

/** Android decodes with ML Kit. */
export function useBarcodeOutput({
  onCode,
  onError,
}: Pick<BarcodeCameraProps, 'onCode' | 'onError'>): CameraOutput {
  const failedFrameCount = useRef(0);
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      failedFrameCount.current = 0;
      barcodes
        .flatMap(barcode => barcode.rawValue ?? [])
        .forEach(code => onCode(code));
    },
    onError() {
      failedFrameCount.current++;
      if (failedFrameCount.current === MAX_FAILED_FRAME_COUNT) {
        onError();
      }
    },
  });
}
