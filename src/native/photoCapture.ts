import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchCamera} from 'react-native-image-picker';
import type {PhotoCapture} from '@/shared/device/capture';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.6;

async function resizePhoto(
  uri: string,
  width: number,
  height: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    // Passing both sides would distort the image.
    context.resize(
      width > height ? {width: MAX_SIDE_PX} : {height: MAX_SIDE_PX},
    );
  }
  const image = await context.renderAsync();
  try {
    return (
      await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})
    ).uri;
  } finally {
    image.release();
    context.release();
  }
}

export const photoCapture: PhotoCapture = {
  async takePhoto() {
    const {didCancel, errorCode, assets} = await launchCamera({
      mediaType: 'photo',
    });
    if (didCancel) {
      return null;
    }
    const {uri, width = 0, height = 0} = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`launchCamera returned no photo: errorCode=${errorCode}`);
    }
    return resizePhoto(uri, width, height);
  },
};
