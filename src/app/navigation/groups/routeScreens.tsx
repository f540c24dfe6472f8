import {RouteDetailScreen} from '@/features/route-detail/ui/RouteDetailScreen';
import {RoutesBoardScreen} from '@/features/routes-board/ui/RoutesBoardScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const routeScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Routes',
      icon: 'map-marker-path',
      permission: 'runOperations',
      Screen: RoutesBoardScreen,
    },
  ],
  stackScreens: (
    <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
  ),
};
