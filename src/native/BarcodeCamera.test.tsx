import {act, render, screen} from '@testing-library/react-native';
import {BarcodeCamera} from './BarcodeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useObjectOutput: jest.fn(),
  useCameraDevice: () => ({hasTorch: true}),
}));

const onError = jest.fn();
beforeEach(() => onError.mockClear());

function buildCamera(isTorchOn) {
  return <BarcodeCamera isTorchOn={isTorchOn} onError={onError} />;
}

function getCameraProps() {
  return screen.root.props;
}

test('no torch mode is sent before the session starts', () => {
  render(buildCamera(true));

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('the torch mode follows the button from its first press', () => {
  render(buildCamera(false));
  act(() => getCameraProps().onStarted());

  const torchModes = [false, true, false].map(isTorchOn => {
    screen.rerender(buildCamera(isTorchOn));
    return getCameraProps().torchMode;
  });

  expect(torchModes).toEqual([undefined, 'on', 'off']);
});

test.each([
  ['CameraControl$OperationCanceledException: Camera is not active.', 0],
  ['The camera is in use by another app.', 1],
])('the error "%s" is reported %i times', (message, expectedCount) => {
  render(buildCamera(false));

  getCameraProps().onError(new Error(message));

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
