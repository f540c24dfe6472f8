import {
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {
  MapComponents,
  MapMarkerProps,
  MapShapeProps,
  MapViewProps,
} from '@/shared/device/map';
import {createMapProjection} from '@/shared/lib/createMapProjection';
import {getMapBounds} from '@/shared/lib/getMapBounds';
import {DEFAULT_MAP_SIZE, movePoint, ProjectionContext} from './projection';
import {StreetLayer} from './StreetLayer';
import {useDrag} from './useDrag';

const ZOOM_PER_WHEEL_PIXEL = 1.002;
const MARKER_BOX_PX = 240;

/** Drag to pan; in a browser, the mouse wheel zooms. */
function FakeMapView({
  ref,
  accessibilityLabel,
  initialPoints,
  colorScheme,
  onPress,
  onBoundsChange,
  children,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState(DEFAULT_MAP_SIZE);
  const [bounds, setBounds] = useState(() => getMapBounds(initialPoints));
  const projection = useMemo(
    () => createMapProjection(bounds, size),
    [bounds, size],
  );
  useEffect(() => onBoundsChange?.(bounds), [bounds, onBoundsChange]);
  useImperativeHandle(ref, () => ({
    fitToPoints: points => setBounds(getMapBounds(points)),
  }));

  const {offset, handlers} = useDrag({
    onPress: pixel => onPress?.(projection.unprojectPixel(pixel)),
    onDragEnd: ({x, y}) =>
      setBounds({
        ...bounds,
        center: movePoint(projection, bounds.center, {x: -x, y: -y}),
      }),
  });
  const wheelHandlers = {
    onWheel({deltaY}: {deltaY: number}): void {
      const factor = ZOOM_PER_WHEEL_PIXEL ** deltaY;
      setBounds({
        ...bounds,
        latSpan: bounds.latSpan * factor,
        lngSpan: bounds.lngSpan * factor,
      });
    },
  };

  return (
    <View
      {...handlers}
      {...wheelHandlers}
      aria-label={accessibilityLabel}
      style={styles.map}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setSize(layout)
      }>
      <View
        style={[
          StyleSheet.absoluteFill,
          {transform: [{translateX: offset.x}, {translateY: offset.y}]},
        ]}>
        <ProjectionContext value={projection}>
          <StreetLayer
            colorScheme={colorScheme}
            width={size.width}
            height={size.height}
          />
          {children}
        </ProjectionContext>
      </View>
    </View>
  );
}

function FakeMarker({
  point,
  accessibilityLabel,
  anchor,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const projection = useContext(ProjectionContext);
  const {offset, handlers} = useDrag({
    onPress: () => onPress?.(),
    onDragEnd: finalOffset =>
      onDragEnd?.(movePoint(projection, point, finalOffset)),
  });
  const {x, y} = projection.projectPoint(
    onDragEnd ? movePoint(projection, point, offset) : point,
  );

  return (
    <View
      style={[
        styles.marker,
        anchor === 'bottom' && styles.bottomAnchored,
        {left: x, top: y, zIndex},
      ]}>
      <View {...handlers} aria-label={accessibilityLabel}>
        {children}
      </View>
    </View>
  );
}

function FakeShape({
  points,
  color,
  fillColor,
}: MapShapeProps & {fillColor?: string}): ReactElement | null {
  const {projectPoint} = useContext(ProjectionContext);
  if (points.length === 0) {
    return null;
  }
  const path = `M${points
    .map(projectPoint)
    .map(({x, y}) => `${x} ${y}`)
    .join('L')}`;
  return (
    <Svg width="100%" height="100%" style={styles.shape}>
      <Path
        d={fillColor ? `${path}Z` : path}
        fill={fillColor ?? 'none'}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const fakeMap: MapComponents = {
  View: FakeMapView,
  Marker: FakeMarker,
  Polyline: FakeShape,
  Polygon: FakeShape,
};

const styles = StyleSheet.create({
  map: {...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none'},
  shape: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  marker: {
    position: 'absolute',
    width: MARKER_BOX_PX,
    height: MARKER_BOX_PX,
    marginLeft: -MARKER_BOX_PX / 2,
    marginTop: -MARKER_BOX_PX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomAnchored: {marginTop: -MARKER_BOX_PX, justifyContent: 'flex-end'},
});
