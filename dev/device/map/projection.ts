import type {LatLng} from '@tramo/domain';
import {createContext} from 'react';
import {
  createMapProjection,
  type MapProjection,
  type Pixel,
} from '@/shared/lib/createMapProjection';

export function movePoint(
  {projectPoint, unprojectPixel}: MapProjection,
  point: LatLng,
  offset: Pixel,
): LatLng {
  const {x, y} = projectPoint(point);
  return unprojectPixel({x: x + offset.x, y: y + offset.y});
}

export const DEFAULT_MAP_SIZE = {width: 390, height: 260};

export const ProjectionContext = createContext(
  createMapProjection(
    {center: {lat: 0, lng: 0}, latSpan: 1, lngSpan: 1},
    DEFAULT_MAP_SIZE,
  ),
);
