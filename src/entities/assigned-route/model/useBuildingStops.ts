import {isSameBuilding, type Stop} from '@tramo/domain';
import {useMemo} from 'react';
import {useCompany} from '@/shared/services/SessionContext';
import {useAssignedRoutes} from './useAssignedRoutes';
import {getVisitState, type Visit} from './visits';

/** Returns the driver's other pending deliveries in the building of a delivery. */
export function useBuildingStops({
  firstStop: {shipment},
  stops,
}: Visit): Stop[] {
  const {data: routes} = useAssignedRoutes();
  const {country} = useCompany();
  const buildingStops = useMemo(
    () =>
      (routes ?? [])
        .flatMap(route => route.stops)
        .filter(
          stop =>
            getVisitState(stop) === 'pending' &&
            shipment.type === 'delivery' &&
            stop.shipment.type === 'delivery' &&
            isSameBuilding(shipment, stop.shipment, country),
        ),
    [routes, shipment, country],
  );
  return buildingStops.filter(({id}) => !stops.some(stop => stop.id === id));
}
