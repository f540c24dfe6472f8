import {DashboardScreen} from '@/features/dashboard/ui/DashboardScreen';
import type {ScreenGroup} from '../navigators';

export const dashboardScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Dashboard',
      icon: 'view-dashboard-outline',
      permission: 'runOperations',
      Screen: DashboardScreen,
    },
  ],
};
