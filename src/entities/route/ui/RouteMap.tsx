import {
  getActiveStops,
  getStopPoints,
  measureDistanceM,
  type LatLng,
  type Route,
} from '@tramo/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCompany} from '@/entities/company/model/useCompany';
import type {MapViewHandle} from '@/shared/device/map';
import {getMapBounds} from '@/shared/lib/getMapBounds';
import {useDevice} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/layout';
import {SiteMarker, StopMarker} from './RouteMarkers';

const CONTROLS_OFFSET_RATIO = 0.55;

/** Adds a point east of the others, so that a fitted view has no marker under the buttons. */
function addControlsMargin(points: LatLng[]): LatLng[] {
  const {center, lngSpan} = getMapBounds(points);
  return [
    ...points,
    {...center, lng: center.lng + lngSpan * CONTROLS_OFFSET_RATIO},
  ];
}

interface RouteMapProps {
  route: Route;
  /** Without it, the map takes the parent's remaining space. */
  height?: number;
  selectedStopId?: string | null;
  /** Pass a stable function: a new one renders every marker again. */
  onSelectStop?: (stopId: string) => void;
}

/** Renders nothing in a build without a map provider. */
export function RouteMap({
  route,
  height,
  selectedStopId,
  onSelectStop,
}: RouteMapProps): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const {homeDepot} = useCompany();
  const {map} = useDevice();
  const mapRef = useRef<MapViewHandle>(null);
  if (!map) {
    return null;
  }

  const {endPoint} = route;
  const stops = getActiveStops(route);
  const stopPoints = getStopPoints(stops);
  const tripPoints = [homeDepot, ...stopPoints, endPoint];
  const initialPoints = addControlsMargin(
    stopPoints.length > 0 ? stopPoints : tripPoints,
  );
  return (
    <Column fill={height === undefined} style={{height}}>
      <map.View
        ref={mapRef}
        accessibilityLabel={t('route.map')}
        initialPoints={initialPoints}
        colorScheme={palette.colorScheme}>
        <map.Polyline points={tripPoints.slice(0, 2)} color={palette.muted} />
        <map.Polyline points={tripPoints.slice(-2)} color={palette.muted} />
        <map.Polyline points={stopPoints} color={palette.brand} />
        <SiteMarker
          map={map}
          point={homeDepot}
          icon="warehouse"
          label={t('route.depot')}
        />
        {measureDistanceM(homeDepot, endPoint) > 0 && (
          <SiteMarker
            map={map}
            point={endPoint}
            icon="flag-checkered"
            label={t('route.returnPoint')}
          />
        )}
        {stops.map(stop => (
          <StopMarker
            key={stop.id}
            map={map}
            stop={stop}
            isSelected={stop.id === selectedStopId}
            onSelect={onSelectStop}
          />
        ))}
      </map.View>
      <Column gap="sm" style={styles.controls}>
        <IconButton
          variant="outline"
          icon="warehouse"
          label={t('route.showDepot')}
          onPress={() =>
            mapRef.current?.fitToPoints(addControlsMargin(tripPoints))
          }
        />
        <IconButton
          variant="outline"
          icon="fit-to-screen-outline"
          label={t('route.fitMap')}
          onPress={() => mapRef.current?.fitToPoints(initialPoints)}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
});
