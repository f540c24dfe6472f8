import type {LatLng} from '@tramo/domain';
import type {ComponentType, ReactElement, ReactNode, Ref} from 'react';
import type {MapBounds} from '../lib/getMapBounds';

export interface MapViewHandle {
  fitToPoints(points: LatLng[]): void;
}

/** The map fills its parent. Its children are markers, lines and polygons. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  /** The points that the first view contains; at least one. */
  initialPoints: LatLng[];
  colorScheme: 'light' | 'dark';
  onPress?: (point: LatLng) => void;
  /** Called after a pan or a zoom. */
  onBoundsChange?: (bounds: MapBounds) => void;
  children: ReactNode;
}

export interface MapMarkerProps {
  point: LatLng;
  accessibilityLabel: string;
  /** The part of the child that lies on `point`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: LatLng) => void;
  /** The native map rasterizes the child once: change the marker's `key` when its look changes. */
  children: ReactElement;
}

export interface MapShapeProps {
  points: LatLng[];
  color: string;
}

export interface MapPolygonProps extends MapShapeProps {
  fillColor: string;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapShapeProps>;
  Polygon: ComponentType<MapPolygonProps>;
}
