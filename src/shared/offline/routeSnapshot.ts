import {
  DEFAULT_TRAVEL_MODEL,
  getRouteHolder,
  isStopAtDepot,
  type BoxHolder,
  type CashBalance,
  type DriverNotification,
  type FailureReason,
  type Proof,
  type Route,
  type Stop,
} from '@tramo/domain';

export interface RouteSnapshot {
  userId: string;
  routes: Route[];
  /** The driver's active proofs of `routes`, oldest first. */
  proofs: Proof[];
  /** Those that the server lists as unacknowledged, oldest first. */
  notifications: DriverNotification[];
  failureReasons: FailureReason[];
  cashBalances: CashBalance[];
}

/** The fields that the driver's screens need, and that a route stored by version 1.0.0 lacks. */
type LaterRouteField =
  | 'pickupStopCount'
  | 'depotStopCount'
  | 'boxesToReturn'
  | 'shiftStart'
  | 'travelModel';

interface StoredSnapshot extends Omit<
  RouteSnapshot,
  'routes' | 'proofs' | 'notifications' | 'cashBalances'
> {
  routes: (Omit<Route, LaterRouteField> &
    Partial<Pick<Route, LaterRouteField>>)[];
  proofs?: Proof[];
  notifications?: DriverNotification[];
  cashBalances?: CashBalance[];
}

/** Version 1.0.0 stored no `holder` with a box. */
function addBoxHolders(stop: Stop, holder: BoxHolder): Stop {
  const boxes = stop.shipment.boxes.map(box => ({
    ...box,
    holder: box.holder ?? (box.state === 'on_vehicle' ? holder : null),
  }));
  return {...stop, shipment: {...stop.shipment, boxes}};
}

export function parseRouteSnapshot(text: string): RouteSnapshot {
  const snapshot = JSON.parse(text) as StoredSnapshot;
  return {
    proofs: [],
    notifications: [],
    cashBalances: [],
    ...snapshot,
    routes: snapshot.routes.map(route => ({
      pickupStopCount: route.type === 'pickup' ? route.stopCount : 0,
      depotStopCount: route.stops.filter(isStopAtDepot).length,
      boxesToReturn: [],
      shiftStart: '08:00',
      travelModel: DEFAULT_TRAVEL_MODEL,
      ...route,
      stops: route.stops.map(stop =>
        addBoxHolders(stop, getRouteHolder(route)),
      ),
    })),
  };
}
