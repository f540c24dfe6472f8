import {
  createPostalMatcher,
  getCoordinates,
  getElement,
  type LatLng,
  type Shipment,
  type Zone,
} from '@tramo/domain';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

/** A GeoJSON polygon. Turf rejects a point outside `bbox` without reading the vertices. */
interface Boundary {
  type: 'Polygon';
  coordinates: number[][][];
  bbox: [west: number, south: number, east: number, north: number];
}

interface ZoneArea {
  boundary: Boundary | null;
  hasPostalCode: (postalCode: string) => boolean;
}

// An import matches thousands of shipments against the same zone objects.
const areasByZone = new WeakMap<Zone, ZoneArea>();
const postalMatchesByZoneList = new WeakMap<
  Zone[],
  Map<string, Zone | undefined>
>();

function buildBoundary(polygon: NonNullable<Zone['polygon']>): Boundary {
  const latitudes = polygon.map(([lat]) => lat);
  const longitudes = polygon.map(([, lng]) => lng);
  return {
    type: 'Polygon',
    coordinates: [
      [...polygon, getElement(polygon, 0)].map(([lat, lng]) => [lng, lat]),
    ],
    bbox: [
      Math.min(...longitudes),
      Math.min(...latitudes),
      Math.max(...longitudes),
      Math.max(...latitudes),
    ],
  };
}

function buildArea({polygon, postalCodes}: Zone): ZoneArea {
  return {
    boundary: polygon && buildBoundary(polygon),
    hasPostalCode: createPostalMatcher(postalCodes),
  };
}

function getArea(zone: Zone): ZoneArea {
  const area = areasByZone.get(zone) ?? buildArea(zone);
  areasByZone.set(zone, area);
  return area;
}

function containsPoint({boundary}: ZoneArea, point: LatLng): boolean {
  return (
    boundary !== null && booleanPointInPolygon([point.lng, point.lat], boundary)
  );
}

function findPostalZone(zones: Zone[], postalCode: string): Zone | undefined {
  const matches =
    postalMatchesByZoneList.get(zones) ?? new Map<string, Zone | undefined>();
  postalMatchesByZoneList.set(zones, matches);
  if (!matches.has(postalCode)) {
    matches.set(
      postalCode,
      zones.find(zone => getArea(zone).hasPostalCode(postalCode)),
    );
  }
  return matches.get(postalCode);
}

/** A polygon takes precedence over a postal code; after that, the oldest zone does. */
export function findZoneId(
  zonesByAge: Zone[],
  shipment: Pick<Shipment, 'lat' | 'lng' | 'postalCode'>,
): string | null {
  const point = getCoordinates(shipment);
  const matchingZone =
    zonesByAge.find(zone => point && containsPoint(getArea(zone), point)) ??
    findPostalZone(zonesByAge, shipment.postalCode);
  return matchingZone?.id ?? null;
}
