import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchCamera} from 'react-native-image-picker';
import type {PhotoCapture} from '@/shared/device/capture';
import {files} from './files';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.6;

/** Returns the URI of an upright, smaller copy without EXIF data. */
async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's dimensions, the decoded image's reflect every EXIF orientation.
  const original = await context.renderAsync();
  const scale = MAX_SIDE_PX / Math.max(original.width, original.height);
  if (scale < 1) {
    context.resize({width: Math.round(original.width * scale)});
  }
  const resized = await context.renderAsync();
  try {
    const file = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return file.uri;
  } finally {
    [original, resized, context].forEach(object => object.release());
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
    const originalUri = assets?.[0]?.uri;
    if (!originalUri) {
      throw new Error(`launchCamera returned no photo: errorCode=${errorCode}`);
    }
    try {
      return await resizePhoto(originalUri);
    } finally {
      await files.deleteFile(originalUri);
    }
  },
};
