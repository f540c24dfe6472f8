import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '@/shared/theme/palettes';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS} from '@/shared/theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'muted',
  header: 'onHeader',
  outline: 'brand',
  solid: 'onSolid',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  disabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  disabled = false,
  isBusy = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        variant === 'solid' && styles.solid,
        disabled && styles.disabled,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  button: {
    width: MIN_HEIGHT.control,
    height: MIN_HEIGHT.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  outline: {
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  solid: {backgroundColor: palette.brand},
  disabled: {opacity: 0.4},
}));
