import type {LatLng} from '@tramo/domain';
import {createContext} from 'react';
import type {MapBounds} from '@/shared/lib/getMapBounds';

export interface Pixel {
  x: number;
  y: number;
}

interface Projection {
  projectPoint: (point: LatLng) => Pixel;
  unprojectPixel: (pixel: Pixel) => LatLng;
}

/** Returns an equirectangular projection that fits `bounds` into the view. */
export function createProjection(
  {center, latSpan, lngSpan}: MapBounds,
  {width, height}: {width: number; height: number},
): Projection {
  const lngRatio = Math.cos((center.lat * Math.PI) / 180);
  const latScale = Math.min(height / latSpan, width / (lngSpan * lngRatio));
  const lngScale = latScale * lngRatio;
  return {
    projectPoint: ({lat, lng}) => ({
      x: width / 2 + (lng - center.lng) * lngScale,
      y: height / 2 - (lat - center.lat) * latScale,
    }),
    unprojectPixel: ({x, y}) => ({
      lat: center.lat - (y - height / 2) / latScale,
      lng: center.lng + (x - width / 2) / lngScale,
    }),
  };
}

export function movePoint(
  {projectPoint, unprojectPixel}: Projection,
  point: LatLng,
  offset: Pixel,
): LatLng {
  const {x, y} = projectPoint(point);
  return unprojectPixel({x: x + offset.x, y: y + offset.y});
}

export const DEFAULT_MAP_SIZE = {width: 390, height: 260};

export const ProjectionContext = createContext(
  createProjection(
    {center: {lat: 0, lng: 0}, latSpan: 1, lngSpan: 1},
    DEFAULT_MAP_SIZE,
  ),
);
