import type {LatLng} from '@tramo/domain';
import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import NativeMapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type Provider,
  type Region,
} from 'react-native-maps';
import type {
  MapComponents,
  MapMarkerProps,
  MapPolygonProps,
  MapShapeProps,
  MapViewProps,
} from '@/shared/device/map';
import {getMapBounds} from '@/shared/lib/getMapBounds';

/** Fewer points draw nothing, and the library passes even an empty list to the map SDK. */
const MIN_SHAPE_POINT_COUNT = 2;

function convertToCoordinate({lat, lng}: LatLng): Coordinate {
  return {latitude: lat, longitude: lng};
}

function convertToPoint({latitude, longitude}: Coordinate): LatLng {
  return {lat: latitude, lng: longitude};
}

function getRegion(points: LatLng[]): Region {
  const {center, latSpan, lngSpan} = getMapBounds(points);
  return {
    ...convertToCoordinate(center),
    latitudeDelta: latSpan,
    longitudeDelta: lngSpan,
  };
}

function MapView({
  ref,
  provider,
  accessibilityLabel,
  initialPoints,
  colorScheme,
  onPress,
  onBoundsChange,
  children,
}: MapViewProps & {provider: Provider}): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  useImperativeHandle(ref, () => ({
    fitToPoints: points => mapRef.current?.animateToRegion(getRegion(points)),
  }));

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={provider}
      accessibilityLabel={accessibilityLabel}
      initialRegion={getRegion(initialPoints)}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={region =>
        onBoundsChange?.({
          center: convertToPoint(region),
          latSpan: region.latitudeDelta,
          lngSpan: region.longitudeDelta,
        })
      }
      onPress={({nativeEvent}) =>
        nativeEvent.action !== 'marker-press' &&
        onPress?.(convertToPoint(nativeEvent.coordinate))
      }>
      {children}
    </NativeMapView>
  );
}

function MapMarker({
  point,
  anchor,
  onDragEnd,
  children,
  ...markerProps
}: MapMarkerProps): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <Marker
      {...markerProps}
      coordinate={convertToCoordinate(point)}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{x: 0.5, y: anchor === 'bottom' ? 1 : 0.5}}
      centerOffset={{x: 0, y: anchor === 'bottom' ? -height / 2 : 0}}
      // Android stops redrawing by itself; iOS would rasterize each marker on every frame.
      tracksViewChanges={Platform.OS === 'android' || height === 0}
      draggable={Boolean(onDragEnd)}
      onDragEnd={event =>
        onDragEnd?.(convertToPoint(event.nativeEvent.coordinate))
      }>
      <View
        collapsable={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  );
}

function MapPolyline({points, color}: MapShapeProps): ReactElement | null {
  if (points.length < MIN_SHAPE_POINT_COUNT) {
    return null;
  }
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={3}
    />
  );
}

function MapPolygon({
  points,
  color,
  fillColor,
}: MapPolygonProps): ReactElement | null {
  if (points.length < MIN_SHAPE_POINT_COUNT) {
    return null;
  }
  return (
    <Polygon
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      fillColor={fillColor}
      strokeWidth={2}
    />
  );
}

/** A Google map without a key is a native crash, so iOS then uses Apple Maps and Android has no map. */
export function createMapComponents(
  hasGoogleMapsKey: boolean,
): MapComponents | null {
  if (!hasGoogleMapsKey && Platform.OS === 'android') {
    return null;
  }
  const provider = hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined;
  return {
    View: props => <MapView {...props} provider={provider} />,
    Marker: MapMarker,
    Polyline: MapPolyline,
    Polygon: MapPolygon,
  };
}
