import {DashboardScreen} from '@/features/reports/dashboard/ui/DashboardScreen';
import {FleetMapScreen} from '@/features/reports/dashboard/ui/FleetMapScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const dashboardScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Dashboard',
      icon: 'view-dashboard-outline',
      permission: 'runOperations',
      Screen: DashboardScreen,
    },
  ],
  stackScreens: <Stack.Screen name="FleetMap" component={FleetMapScreen} />,
};
