import type {DrawerContentComponentProps} from '@react-navigation/drawer';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/layout';
import {Touchable} from '@/shared/ui/Touchable';
import type {MenuItem} from './navigators';

interface MenuRowProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  item: MenuItem;
  isCurrent: boolean;
}

/** Memoized, because the drawer renders its content on every navigation, also while it is closed. */
export const MenuRow = memo(function MenuRow({
  item: {name, icon, Badge},
  isCurrent,
  navigation,
}: MenuRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="menuitem"
      aria-label={t(`menu.${name}`)}
      aria-selected={isCurrent}
      onPress={() =>
        isCurrent ? navigation.closeDrawer() : navigation.navigate(name)
      }
      style={[styles.item, isCurrent && styles.current]}>
      <Icon name={icon} color={isCurrent ? 'brand' : 'muted'} />
      <Column fill>
        <AppText weight="medium" color={isCurrent ? 'brand' : 'text'}>
          {t(`menu.${name}`)}
        </AppText>
      </Column>
      {Badge && <Badge />}
    </Touchable>
  );
});

const useStyles = createStyleHook(palette => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: MIN_HEIGHT.primaryAction,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  current: {backgroundColor: palette.soft.brand},
}));
