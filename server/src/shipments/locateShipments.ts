import {
  extractPostalCode,
  getCoordinates,
  getElement,
  type NewShipment,
  type ShipmentLocation,
} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';

type Locatable = Pick<
  NewShipment,
  'addressText' | 'postalCode' | 'lat' | 'lng'
>;

/**
 * Geocodes `inputs`. Coordinates that came with a shipment are overridden only by the company's manual correction.
 * A blank postal code is filled from the address text, because zones match on it.
 */
export async function locateShipments<Input extends Locatable>(
  {dependencies, company}: RequestContext,
  inputs: Input[],
): Promise<(Input & ShipmentLocation)[]> {
  const shipments = inputs.map(input => ({
    ...input,
    postalCode:
      input.postalCode ||
      extractPostalCode(input.addressText, company.country).postalCode,
  }));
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

export async function locateShipment<Input extends Locatable>(
  context: RequestContext,
  input: Input,
): Promise<Input & ShipmentLocation> {
  return getElement(await locateShipments(context, [input]), 0);
}
