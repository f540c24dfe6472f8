import {CorrectLocationScreen} from '@/features/correct-location/ui/CorrectLocationScreen';
import {PlanRoutesScreen} from '@/features/plan-routes/ui/PlanRoutesScreen';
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
    <>
      <Stack.Screen name="PlanRoutes" component={PlanRoutesScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="CorrectLocation" component={CorrectLocationScreen} />
    </>
  ),
};
