import type {LatLng} from '@tramo/domain';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {MapComponents, MapViewHandle} from '@/shared/device/map';
import {
  createMapProjection,
  type MapProjection,
} from '@/shared/lib/createMapProjection';
import {getMapBounds} from '@/shared/lib/getMapBounds';
import {useDevice} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/layout';
import {SiteMarker} from './RouteMarkers';

const CONTROLS_OFFSET_RATIO = 0.55;

/** Adds a point east of the others, so that a fitted view has no marker under the buttons. */
function addControlsMargin(points: LatLng[]): LatLng[] {
  const {center, lngSpan} = getMapBounds(points);
  return [
    ...points,
    {...center, lng: center.lng + lngSpan * CONTROLS_OFFSET_RATIO},
  ];
}

interface DepotMapProps {
  label: string;
  /** What the first view contains. Without any, it shows the depot. */
  points: LatLng[];
  endPoint?: LatLng;
  /** Without it, the map takes the parent's remaining space. */
  inset?: {height: number; onExpand: () => void};
  children: (map: MapComponents, projection: MapProjection) => ReactNode;
}

/** A map with the company's depot and the view's controls. Renders nothing in a build without a map provider. */
export function DepotMap({
  label,
  points,
  endPoint,
  inset,
  children,
}: DepotMapProps): ReactElement | null {
  const {t} = useTranslation();
  const {colorScheme} = usePalette();
  const {homeDepot} = useCompany();
  const {map} = useDevice();
  const {width, height} = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const initialPoints = addControlsMargin(
    points.length > 0 ? points : [homeDepot],
  );
  const [bounds, setBounds] = useState(() => getMapBounds(initialPoints));
  const [size, setSize] = useState({width, height: inset?.height ?? height});
  if (!map) {
    return null;
  }

  return (
    <Column
      fill={!inset}
      style={{height: inset?.height}}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <map.View
        ref={mapRef}
        accessibilityLabel={label}
        initialPoints={initialPoints}
        colorScheme={colorScheme}
        onBoundsChange={setBounds}>
        {children(map, createMapProjection(bounds, size))}
        <SiteMarker
          map={map}
          point={homeDepot}
          icon="warehouse"
          label={t('route.depot')}
        />
      </map.View>
      <Column gap="sm" style={styles.controls}>
        <IconButton
          variant="outline"
          icon="fit-to-screen-outline"
          label={t('route.fitMap')}
          onPress={() => mapRef.current?.fitToPoints(initialPoints)}
        />
        {inset ? (
          <IconButton
            variant="outline"
            icon="arrow-expand"
            label={t('route.expandMap')}
            onPress={inset.onExpand}
          />
        ) : (
          <IconButton
            variant="outline"
            icon="warehouse"
            label={t('route.showDepot')}
            onPress={() =>
              mapRef.current?.fitToPoints(
                addControlsMargin([
                  homeDepot,
                  ...points,
                  endPoint ?? homeDepot,
                ]),
              )
            }
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
});
