import type {ReactElement} from 'react';
import {
  View,
  type FlexAlignType,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify},
        fill && {flex: 1},
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & {wrap?: boolean}): ReactElement {
  return (
    <Column
      {...layoutProps}
      gap={gap}
      align={align}
      style={[
        {flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'},
        style,
      ]}
    />
  );
}

export function Divider({vertical}: {vertical?: boolean}): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        {alignSelf: 'stretch', backgroundColor: palette.border},
        vertical ? {width: 1} : {height: 1},
      ]}
    />
  );
}
