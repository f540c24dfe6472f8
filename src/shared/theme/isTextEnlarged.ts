import {PixelRatio} from 'react-native';

/** Above it, two controls no longer fit side by side on a small phone. */
const MAX_REGULAR_FONT_SCALE = 1.15;

export function isTextEnlarged(): boolean {
  return PixelRatio.getFontScale() > MAX_REGULAR_FONT_SCALE;
}
