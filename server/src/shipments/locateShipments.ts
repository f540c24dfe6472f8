import {
  getCoordinates,
  getElement,
  type NewShipment,
  type ShipmentLocation,
} from '@tramo/domain';
import type {RequestContext} from '../context.ts';

type Locatable = Pick<
  NewShipment,
  'addressText' | 'postalCode' | 'lat' | 'lng'
>;

/** Geocodes `shipments`. Coordinates that came with a shipment yield only to the company's manual correction. */
export async function locateShipments<Input extends Locatable>(
  {dependencies, company}: RequestContext,
  shipments: Input[],
): Promise<(Input & ShipmentLocation)[]> {
  const locations = await dependencies.geocoder.locateAddresses(
    company,
    shipments,
  );
  return shipments.map((shipment, index) => {
    const location = getElement(locations, index);
    return getCoordinates(shipment) && location.precision !== 'manual'
      ? {...shipment, precision: 'exact'}
      : {...shipment, ...location};
  });
}
