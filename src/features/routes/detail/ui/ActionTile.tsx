import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import type {ButtonProps} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

/** A button with its icon above its label, so that three fit in a row. */
export function ActionTile({
  icon,
  label,
  isBusy = false,
  onPress,
}: Pick<ButtonProps, 'icon' | 'label' | 'isBusy' | 'onPress'>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator color={palette.brand} />
      ) : (
        icon && <Icon name={icon} size={20} color="brand" />
      )}
      <AppText size="caption" weight="medium" color="brand" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: palette.soft.brand,
  },
}));
