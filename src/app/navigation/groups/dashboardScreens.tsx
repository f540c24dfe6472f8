import {DashboardScreen} from '@/features/reports/dashboard/ui/DashboardScreen';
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
