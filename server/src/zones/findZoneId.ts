import {
  getCoordinates,
  getElement,
  type LatLng,
  type Shipment,
  type Zone,
} from '@tramo/domain';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

function containsPoint({polygon}: Zone, point: LatLng): boolean {
  if (!polygon) {
    return false;
  }
  // Turf takes [lng, lat] and a closed ring.
  const ring = [...polygon, getElement(polygon, 0)].map(([lat, lng]) => [
    lng,
    lat,
  ]);
  return booleanPointInPolygon([point.lng, point.lat], {
    type: 'Polygon',
    coordinates: [ring],
  });
}

/** A polygon takes precedence over a postal code; after that, the oldest zone does. */
export function findZoneId(
  zonesByAge: Zone[],
  shipment: Pick<Shipment, 'lat' | 'lng' | 'postalCode'>,
): string | null {
  const point = getCoordinates(shipment);
  const matchingZone =
    zonesByAge.find(zone => point && containsPoint(zone, point)) ??
    zonesByAge.find(zone => zone.postalCodes.includes(shipment.postalCode));
  return matchingZone?.id ?? null;
}
