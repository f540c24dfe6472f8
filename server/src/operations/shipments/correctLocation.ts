import {
  assertLocationIsCorrectable,
  type LatLng,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {upsertLocationCorrection} from '../../geocoding/locationCorrectionQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {getShipment, updateShipment} from '../../shipments/shipmentQueries.ts';
import {notifyDriverOfEdit} from '../notifications/notifyDriver.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';

export async function correctLocation(
  context: CommandContext,
  shipmentId: string,
  point: LatLng,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  assertLocationIsCorrectable(shipment);

  await updateShipment(context, {...shipment, ...point, precision: 'manual'});
  await upsertLocationCorrection(context, shipment, point);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'location_corrected',
  });
  await rezoneShipments(context, [shipmentId]);

  await notifyDriverOfEdit(context, shipment);
  await publishPendingStopChange(context, shipmentId);
  return getShipment(context, shipmentId);
}
