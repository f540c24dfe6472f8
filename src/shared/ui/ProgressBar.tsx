import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  /** Drawn in red after `value`. */
  failedValue?: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max,
  failedValue = 0,
  tone = 'brand',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value + failedValue}
      style={styles.track}>
      <View style={{flexGrow: value, backgroundColor: palette[tone]}} />
      <View style={{flexGrow: failedValue, backgroundColor: palette.danger}} />
      <View style={{flexGrow: Math.max(0, max - value - failedValue)}} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
}));
