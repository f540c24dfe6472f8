import {z} from 'zod';
import {getElement, sumBy} from './collections.ts';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type LatLng = z.output<typeof latLngSchema>;

export function getCoordinates({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): LatLng | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Returns the haversine distance in meters. */
export function measureDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function measurePathLengthM(points: readonly LatLng[]): number {
  return sumBy(points.slice(1), (point, index) =>
    measureDistanceM(getElement(points, index), point),
  );
}
