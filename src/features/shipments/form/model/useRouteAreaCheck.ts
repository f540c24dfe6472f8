import {
  getActiveStops,
  isOutsideRouteArea,
  isShipmentOnRoute,
  routeEndpoints,
  type Route,
  type ShipmentDetail,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';

interface RouteAreaCheck {
  /** The route whose area the saved address has left. */
  leftRoute: Route | null;
  /** Sets `leftRoute`, or else calls `onInsideArea`. */
  checkRouteArea: (
    savedShipment: ShipmentDetail,
    onInsideArea: () => void,
  ) => void;
}

export function useRouteAreaCheck(
  formerShipment: ShipmentDetail,
): RouteAreaCheck {
  const [leftRoute, setLeftRoute] = useState<Route | null>(null);
  const {data: route} = useApiQuery(
    routeEndpoints.get,
    {params: {id: formerShipment.route?.id ?? ''}},
    {enabled: isShipmentOnRoute(formerShipment)},
  );

  function hasLeftArea(
    savedShipment: ShipmentDetail,
    formerRoute: Route,
  ): boolean {
    const otherShipments = getActiveStops(formerRoute)
      .map(stop => stop.shipment)
      .filter(({id}) => id !== savedShipment.id);
    return (
      isShipmentOnRoute(savedShipment) &&
      isOutsideRouteArea(savedShipment, [formerShipment, ...otherShipments])
    );
  }

  return {
    leftRoute,
    checkRouteArea: (savedShipment, onInsideArea) =>
      route && hasLeftArea(savedShipment, route)
        ? setLeftRoute(route)
        : onInsideArea(),
  };
}
