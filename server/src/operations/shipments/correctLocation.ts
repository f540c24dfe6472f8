import {
  assertLocationIsCorrectable,
  type LatLng,
  type PinKey,
  type Shipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {saveLocationCorrection} from '../../geocoding/companyPins.ts';
import type {CommandContext} from '../../platform/context.ts';
import {applyLocation} from '../../shipments/locateShipments.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {listShipmentsAtPin, movePins} from '../pins/movePins.ts';

/** Moves `correctedShipment`, and every shipment awaiting a visit that shares the pin of `pinKey`. */
export async function applyLocationCorrection(
  context: CommandContext,
  pinKey: PinKey,
  point: LatLng,
  correctedShipment?: Shipment,
): Promise<void> {
  const otherShipments = (
    await listShipmentsAtPin(context, pinKey, ['same'])
  ).filter(({id}) => id !== correctedShipment?.id);
  const shipments = otherShipments.concat(correctedShipment ?? []);
  await movePins(
    context,
    shipments,
    shipments.map(shipment =>
      applyLocation(shipment, {...point, precision: 'manual'}),
    ),
    {type: 'location_corrected'},
  );
}

export async function correctLocation(
  context: CommandContext,
  shipmentId: string,
  point: LatLng,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  assertLocationIsCorrectable(shipment);

  const pinKey = await saveLocationCorrection(context, shipment, point);
  await applyLocationCorrection(context, pinKey, point, shipment);
  return getShipment(context, shipmentId);
}
