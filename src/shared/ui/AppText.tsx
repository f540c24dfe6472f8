import type {ReactElement} from 'react';
import {PixelRatio, Text, type TextProps} from 'react-native';
import type {ColorName} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {
  FONT_FAMILY,
  TEXT_SIZE,
  type FontWeight,
  type TextSize,
} from '@/shared/theme/tokens';

interface AppTextProps extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  numberOfLines,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  // Text that is larger than a heading would not fit the screen at a large system font scale.
  const maxScale =
    TEXT_SIZE[size].fontSize > TEXT_SIZE.heading.fontSize ? 1.2 : 2;

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      // Enlarged text gets more lines, so that as much of it shows.
      numberOfLines={
        numberOfLines &&
        Math.ceil(numberOfLines * Math.min(PixelRatio.getFontScale(), maxScale))
      }
      {...textProps}
      style={[
        TEXT_SIZE[size],
        {
          flexShrink: 1,
          fontFamily: FONT_FAMILY[weight],
          color: palette[color],
          textAlign: align,
        },
        style,
      ]}
    />
  );
}
