import type {LatLng} from '@tramo/domain';
import type {MapBounds} from './getMapBounds';

export interface Pixel {
  x: number;
  y: number;
}

export interface MapProjection {
  projectPoint: (point: LatLng) => Pixel;
  unprojectPixel: (pixel: Pixel) => LatLng;
  isPixelVisible: (pixel: Pixel) => boolean;
}

/** Returns an equirectangular projection that fits `bounds` into the view. */
export function createMapProjection(
  {center, latSpan, lngSpan}: MapBounds,
  {width, height}: {width: number; height: number},
): MapProjection {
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
    isPixelVisible: ({x, y}) => x >= 0 && x <= width && y >= 0 && y <= height,
  };
}
