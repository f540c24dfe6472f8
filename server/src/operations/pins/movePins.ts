import {
  comparePinKeys,
  createPinKey,
  groupBy,
  isAwaitingVisit,
  isShipmentUnrouted,
  type BuildingComparison,
  type PinKey,
  type Shipment,
  type Stop,
} from '@tramo/domain';
import type {ChangeContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {
  listPinCandidates,
  updateShipmentPins,
} from '../../shipments/pinQueries.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {
  findVisitableStop,
  notifyDriver,
} from '../notifications/notifyDriver.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getStop} from '../routes/stops/stopQueries.ts';

interface PinChange {
  type:
    | 'location_corrected'
    | 'location_learned'
    | 'location_reverted'
    | 'location_geocoded';
  /** The route whose proof caused the change. Its driver was at the address, and is not notified. */
  sourceRouteId?: string;
}

/** Returns the shipments awaiting a visit that share the pin of `key`, or that would but for a typo. */
export async function listShipmentsAtPin(
  context: ChangeContext,
  key: PinKey,
  comparisons: BuildingComparison[],
): Promise<Shipment[]> {
  const candidates = await listPinCandidates(context, key);
  return candidates.filter(shipment =>
    comparisons.includes(
      comparePinKeys(key, createPinKey(shipment, context.company.country)),
    ),
  );
}

/** A driver gets one notification for all the moved stops of a route. */
async function notifyDrivers(
  context: ChangeContext,
  shipments: Shipment[],
  {sourceRouteId}: PinChange,
): Promise<void> {
  const stops: Stop[] = [];
  for (const shipment of shipments.filter(
    other => !isShipmentUnrouted(other),
  )) {
    const stop = await findVisitableStop(context, shipment);
    if (stop) {
      stops.push(await getStop(context, stop.id));
    }
  }
  for (const [routeId, routeStops] of groupBy(stops, stop => stop.routeId)) {
    if (routeId !== sourceRouteId) {
      await notifyDriver(context, routeStops, {
        type: 'stop_changed',
        changes: ['pin'],
      });
    }
    publishRouteChange(context, await getRouteSummary(context, routeId));
  }
}

/** Stores each pin of `shipments` that differs from that of `formerShipments` at the same index, with its event, zone and notification. */
export async function movePins(
  context: ChangeContext,
  formerShipments: Shipment[],
  shipments: Shipment[],
  change: PinChange,
): Promise<void> {
  function selectChanged(...fields: (keyof Shipment)[]): Shipment[] {
    return shipments.filter((shipment, index) =>
      fields.some(field => shipment[field] !== formerShipments[index]?.[field]),
    );
  }

  const changedShipments = selectChanged(
    'lat',
    'lng',
    'precision',
    'pinProofId',
  );
  if (changedShipments.length === 0) {
    return;
  }
  const shipmentIds = changedShipments.map(shipment => shipment.id);
  await updateShipmentPins(context, changedShipments);
  await appendShipmentEvents(context, shipmentIds, {type: change.type});
  await rezoneShipments(context, shipmentIds);
  await notifyDrivers(
    context,
    selectChanged('lat', 'lng').filter(isAwaitingVisit),
    change,
  );
}
