import {AddStopsScreen} from '@/features/routes/add-stops/ui/AddStopsScreen';
import {RoutesBoardScreen} from '@/features/routes/board/ui/RoutesBoardScreen';
import {RouteDetailScreen} from '@/features/routes/detail/ui/RouteDetailScreen';
import {RouteMapScreen} from '@/features/routes/map/ui/RouteMapScreen';
import {PlanMapScreen} from '@/features/routes/planning/ui/PlanMapScreen';
import {PlanRoutesScreen} from '@/features/routes/planning/ui/PlanRoutesScreen';
import {ProposedRoutesScreen} from '@/features/routes/planning/ui/ProposedRoutesScreen';
import {UnassignedStopsScreen} from '@/features/routes/planning/ui/UnassignedStopsScreen';
import {CorrectLocationScreen} from '@/features/shipments/correct-location/ui/CorrectLocationScreen';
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
      <Stack.Screen name="ProposedRoutes" component={ProposedRoutesScreen} />
      <Stack.Screen name="UnassignedStops" component={UnassignedStopsScreen} />
      <Stack.Screen name="PlanMap" component={PlanMapScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="AddStops" component={AddStopsScreen} />
      <Stack.Screen name="CorrectLocation" component={CorrectLocationScreen} />
    </>
  ),
};
