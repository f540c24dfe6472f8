import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import type {ColorName} from '@/shared/theme/palettes';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger' | 'soft' | 'outline' | 'text';
  icon?: IconName;
  disabled?: boolean;
  /** Shows progress in place of the icon, and ignores presses. */
  isBusy?: boolean;
  /** Shares a row equally with its siblings. Enlarged text then takes the icon's room. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  fill,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isSolid = variant === 'primary' || variant === 'danger';
  const enabledColor: ColorName = isSolid ? 'onSolid' : 'brand';
  const color = disabled ? 'muted' : enabledColor;
  const visibleIcon = fill && isTextEnlarged() ? undefined : icon;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        fill && styles.fill,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        visibleIcon && (
          <Icon name={visibleIcon} size={isSolid ? 24 : 20} color={color} />
        )
      )}
      <AppText
        size={isSolid ? 'subtitle' : 'body'}
        weight={isSolid ? 'bold' : 'medium'}
        color={color}
        align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: {
    minHeight: MIN_HEIGHT.primaryAction,
    backgroundColor: palette.brand,
  },
  danger: {
    minHeight: MIN_HEIGHT.primaryAction,
    backgroundColor: palette.danger,
  },
  soft: {backgroundColor: palette.soft.brand},
  outline: {
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  text: {},
  disabled: {backgroundColor: palette.inset},
  fill: {flex: 1},
}));
