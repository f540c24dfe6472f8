import {
  extractPostalCode,
  getCoordinates,
  getElement,
  type Company,
  type NewShipment,
  type RecipientAddress,
  type ShipmentLocation,
} from '@tramo/domain';
import {
  findCompanyPins,
  selectCompanyPin,
  type PinScope,
} from '../geocoding/companyPins.ts';
import {geocodeAddresses} from '../geocoding/geocodeAddresses.ts';
import type {GeocodedLocation, Geocoder} from '../platform/context.ts';

type Locatable = RecipientAddress & Pick<NewShipment, 'lat' | 'lng'>;

export interface GeocodingContext {
  company: Company;
  dependencies: {geocoder: Geocoder};
}

/** Replaces the whole pin of `shipment`. The matched point's postal code fills a blank one. */
export function applyLocation<Input extends Locatable>(
  shipment: Input,
  {postalCode = '', ...location}: GeocodedLocation,
): Input & ShipmentLocation {
  return {
    ...shipment,
    pinProofId: null,
    ...location,
    postalCode: shipment.postalCode || postalCode,
  };
}

/**
 * Geocodes `inputs`. Coordinates that came with a shipment are overridden only by the company's manual correction.
 * A blank postal code is filled from the address text, because zones match on it.
 */
export async function locateShipments<Input extends Locatable>(
  {dependencies, company}: GeocodingContext,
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
    const point = getCoordinates(shipment);
    return point && location.precision !== 'manual'
      ? applyLocation(shipment, {
          ...point,
          precision: 'exact',
          postalCode: location.postalCode,
        })
      : applyLocation(shipment, location);
  });
}

export async function locateShipment<Input extends Locatable>(
  context: GeocodingContext,
  input: Input,
): Promise<Input & ShipmentLocation> {
  return getElement(await locateShipments(context, [input]), 0);
}

/** Returns located `shipments` with the corrections and learned pins that the company has now. */
export async function refreshCompanyPins<
  Input extends RecipientAddress & ShipmentLocation,
>(scope: PinScope, shipments: Input[]): Promise<Input[]> {
  const companyPins = await findCompanyPins(scope, shipments);
  const pins = shipments.map((shipment, index) =>
    selectCompanyPin(shipment, getElement(companyPins, index)),
  );
  // Geocoding is slow, so it runs only for a shipment whose learned pin was deleted.
  const unpinnedShipments = shipments.filter(
    (shipment, index) => shipment.pinProofId && !pins[index],
  );
  const locations = await geocodeAddresses(
    {db: scope.db, country: scope.company.country},
    unpinnedShipments,
  );
  const locationsByShipment = new Map(
    unpinnedShipments.map((shipment, index) => [shipment, locations[index]]),
  );
  return shipments.map((shipment, index) => {
    const location = pins[index] ?? locationsByShipment.get(shipment);
    return location
      ? {...applyLocation(shipment, location), postalCode: shipment.postalCode}
      : shipment;
  });
}
