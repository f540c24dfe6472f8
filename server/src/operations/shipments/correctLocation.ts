import {
  assertLocationIsCorrectable,
  type LatLng,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {saveLocationCorrection} from '../../geocoding/locationCorrections.ts';
import type {CommandContext} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {appendShipmentEvents} from '../../shipments/shipmentEvents.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';

export async function correctLocation(
  context: CommandContext,
  shipmentId: string,
  point: LatLng,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  assertLocationIsCorrectable(shipment);

  await executeStatement(
    context.db,
    "UPDATE shipments SET lat = $3, lng = $4, precision = 'manual' WHERE company_id = $1 AND id = $2",
    [context.companyId, shipmentId, point.lat, point.lng],
  );
  await saveLocationCorrection(context, shipment, point);
  await rezoneShipments(context, [shipmentId]);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'location_corrected',
  });

  await publishPendingStopChange(context, shipmentId);
  return getShipment(context, shipmentId);
}
