import type {ReactElement, ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';

/** At a font scale of 1. */
const MIN_TEXT_WIDTH = 108;

interface TrailingRowProps {
  children: ReactNode;
  trailing: ReactNode;
}

/** Fills a row with text, and puts `trailing` beside it, or below it when the text would be too narrow. */
export function TrailingRow({
  children,
  trailing,
}: TrailingRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.text, {flexBasis}]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
