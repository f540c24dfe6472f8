import {
  getAddressKey,
  getEditedAddress,
  keepsPinAfterEdit,
  type ShipmentChanges,
  type ShipmentLocation,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {locateShipment} from '../../shipments/locateShipments.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';

/** Adds the postal code and the location of a new address to `changes`. Call it outside the company's lock. */
export async function locateChangedAddress(
  context: RequestContext,
  shipmentId: string,
  changes: ShipmentChanges,
): Promise<ShipmentChanges & Partial<ShipmentLocation>> {
  const {country} = context.company;
  const shipment = await getShipment(context, shipmentId);
  const editedShipment = {...shipment, ...changes};
  if (getAddressKey(editedShipment) === getAddressKey(shipment)) {
    return changes;
  }
  const address = getEditedAddress(shipment, editedShipment, country);
  if (keepsPinAfterEdit(shipment, address, country)) {
    return {...changes, ...address};
  }
  const {recipientName, ...locatedAddress} = await locateShipment(context, {
    ...address,
    recipientName: editedShipment.recipientName,
    lat: null,
    lng: null,
  });
  return {...changes, ...locatedAddress};
}
