import {renderHook} from '@testing-library/react-native';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
// The extension selects Android's file; Jest would resolve that of iOS.
import {useBarcodeOutput} from './useBarcodeOutput.ts';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

test.each([
  [1, 0],
  [100, 1],
])(
  '%i bad frames in a row report %i errors',
  (frameCount, expectedErrorCount) => {
    const onError = jest.fn();
    renderHook(() => useBarcodeOutput({onError}));
    const [options] = useBarcodeScannerOutput.mock.lastCall;

    for (let index = 0; index < frameCount; index++) {
      options.onError(new Error('MlKitException'));
    }

    expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
  },
);
