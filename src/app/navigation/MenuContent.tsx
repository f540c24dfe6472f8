import type {DrawerContentComponentProps} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useCompany, useSession} from '@/shared/services/SessionContext';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';
import {Logo} from '@/shared/ui/Logo';
import {MenuRow} from './MenuRow';
import type {MenuItem} from './navigators';

export function MenuContent({
  state,
  navigation,
  menuItems,
}: DrawerContentComponentProps & {menuItems: MenuItem[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {user} = useSession();
  const company = useCompany();

  return (
    <Column fill style={{paddingBottom: insets.bottom}}>
      <Row
        gap="md"
        style={[styles.header, {paddingTop: insets.top + SPACING.xl}]}>
        <Logo size={48} />
        <Column fill>
          <AppText size="title" weight="bold" color="onHeader">
            {user.name}
          </AppText>
          <AppText size="small" color="onHeader">
            {joinDetails(t(`role.${user.role}`), company.name)}
          </AppText>
        </Column>
      </Row>
      <ScrollView
        role="menu"
        // Before Android 11, the default spends every tap on blurring a scan field, which takes the focus back.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.items}>
        {menuItems.map(item => (
          <MenuRow
            key={item.name}
            item={item}
            isCurrent={state.routes[state.index]?.name === item.name}
            navigation={navigation}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyleHook(palette => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: palette.header,
  },
  items: {padding: SPACING.md},
}));
