import {unlink} from '@dr.pogodin/react-native-fs';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchCamera} from 'react-native-image-picker';
import {photoCapture} from './photoCapture';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));

function mockPhoto(width, height) {
  const image = {
    width,
    height,
    saveAsync: async () => ({uri: 'file:///cache/resized.jpg'}),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(),
    release: jest.fn(),
  };
  launchCamera.mockResolvedValue({
    assets: [{uri: 'file:///cache/original.jpg'}],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [4000, 3000, 1600],
  [3000, 4000, 1200],
])('a %ix%i photo becomes %i px wide', async (width, height, expectedWidth) => {
  const context = mockPhoto(width, height);

  await photoCapture.takePhoto();

  expect(context.resize).toHaveBeenCalledWith({width: expectedWidth});
});

test('a small photo is not enlarged', async () => {
  const context = mockPhoto(800, 600);

  await photoCapture.takePhoto();

  expect(context.resize).not.toHaveBeenCalled();
});

test('the resized copy replaces the original file', async () => {
  mockPhoto(4000, 3000);

  expect(await photoCapture.takePhoto()).toBe('file:///cache/resized.jpg');
  expect(unlink).toHaveBeenCalledWith('/cache/original.jpg');
});

test('canceling the camera gives null', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoCapture.takePhoto()).toBeNull();
});

test('a camera error becomes a rejection', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photoCapture.takePhoto()).rejects.toThrow('camera_unavailable');
});
