import {hasPermission} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useQueuedProofs} from '@/entities/assigned-route/model/useQueuedProofs';
import {useCompany, useSession} from '@/shared/services/SessionContext';
import {MenuContent} from './MenuContent';
import {Drawer} from './navigators';
import {SCREEN_GROUPS} from './screenGroups';
import {useDriverAlerts} from './useDriverAlerts';

const MENU_WIDTH_RATIO = 0.86;
const MAX_MENU_WIDTH = 340;

export function MenuNavigator(): ReactElement {
  const {t} = useTranslation();
  const {user} = useSession();
  const company = useCompany();
  const {width} = useWindowDimensions();
  useDriverAlerts();
  // A former driver keeps Uploads until their last proof has left the phone.
  const hasQueuedProofs = useQueuedProofs().length > 0;
  const menuItems = SCREEN_GROUPS.flatMap(group => group.menuItems)
    .filter(
      item =>
        hasPermission(user.role, item.permission) ||
        (item.name === 'Uploads' && hasQueuedProofs),
    )
    .filter(item => item.name !== 'Cash' || company.usesCash);

  return (
    <Drawer.Navigator
      drawerContent={props => <MenuContent {...props} menuItems={menuItems} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(width * MENU_WIDTH_RATIO, MAX_MENU_WIDTH),
        },
        overlayAccessibilityLabel: t('common.close'),
      }}>
      {menuItems.map(({name, Screen}) => (
        <Drawer.Screen key={name} name={name} component={Screen} />
      ))}
    </Drawer.Navigator>
  );
}
