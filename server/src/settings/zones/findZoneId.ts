import {
  createPostalMatcher,
  getCoordinates,
  getElement,
  type LatLng,
  type Shipment,
  type Zone,
} from '@tramo/domain';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

interface ZoneArea {
  /** A closed ring of `[lng, lat]`, as Turf takes it. */
  ring: number[][] | null;
  hasPostalCode: (postalCode: string) => boolean;
}

// An import matches thousands of shipments against the same zone objects.
const areasByZone = new WeakMap<Zone, ZoneArea>();

function buildArea({polygon, postalCodes}: Zone): ZoneArea {
  return {
    ring:
      polygon &&
      [...polygon, getElement(polygon, 0)].map(([lat, lng]) => [lng, lat]),
    hasPostalCode: createPostalMatcher(postalCodes),
  };
}

function getArea(zone: Zone): ZoneArea {
  const area = areasByZone.get(zone) ?? buildArea(zone);
  areasByZone.set(zone, area);
  return area;
}

function containsPoint({ring}: ZoneArea, point: LatLng): boolean {
  return (
    ring !== null &&
    booleanPointInPolygon([point.lng, point.lat], {
      type: 'Polygon',
      coordinates: [ring],
    })
  );
}

/** A polygon takes precedence over a postal code; after that, the oldest zone does. */
export function findZoneId(
  zonesByAge: Zone[],
  shipment: Pick<Shipment, 'lat' | 'lng' | 'postalCode'>,
): string | null {
  const point = getCoordinates(shipment);
  const matchingZone =
    zonesByAge.find(zone => point && containsPoint(getArea(zone), point)) ??
    zonesByAge.find(zone => getArea(zone).hasPostalCode(shipment.postalCode));
  return matchingZone?.id ?? null;
}
