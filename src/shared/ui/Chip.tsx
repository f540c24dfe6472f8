import type {ReactElement} from 'react';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const visibleIcon = isSelected ? 'check-bold' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {visibleIcon && <Icon name={visibleIcon} size={20} color="brand" />}
      <AppText weight="medium" color="brand" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.brand, backgroundColor: palette.soft.brand},
}));
