import {
  getRouteHolder,
  moveBox,
  moveBoxToVehicle,
  type Route,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {updateRouteState} from '@tramo/server/operations/routes/routeQueries.ts';
import {updateBoxes} from '@tramo/server/shipments/boxes/boxQueries.ts';
import {transitionShipments} from '@tramo/server/shipments/transitionShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

// These write what a scan of every box would. The API has no bulk scan, and the sample has thousands of scans.

/** `shipments` must be manifested deliveries. */
export function receiveInBulk(
  {runCommandAs}: SampleCompany,
  shipments: ShipmentWithBoxes[],
): Promise<void> {
  return runCommandAs('dispatcher', async context => {
    const receivedAt = context.now.toISOString();
    const boxes = shipments
      .flatMap(shipment => shipment.boxes)
      .map(box => ({...moveBox(box, 'in_warehouse'), receivedAt}));
    await updateBoxes(context, boxes);
    await transitionShipments(context, shipments, 'received');
  });
}

/** Loads the deliveries of an undispatched route. */
export function loadInBulk(
  {runCommandAs}: SampleCompany,
  route: Route,
): Promise<void> {
  const shipments = route.stops
    .map(stop => stop.shipment)
    .filter(shipment => shipment.type === 'delivery');
  return runCommandAs('dispatcher', async context => {
    const loadedAt = context.now.toISOString();
    const boxes = shipments
      .flatMap(shipment => shipment.boxes)
      .map(box => ({
        ...moveBoxToVehicle(box, getRouteHolder(route)),
        loadedAt,
      }));
    await updateBoxes(context, boxes);
    await updateRouteState(context, route.id, 'loading');
    await transitionShipments(context, shipments, 'loaded', {route});
  });
}
