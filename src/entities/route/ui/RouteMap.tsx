import {
  getCoordinates,
  getStopPoints,
  type Route,
  type Stop,
} from '@tramo/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PRECISION_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import type {MapComponents, MapViewHandle} from '@/shared/device/map';
import {useDevice} from '@/shared/services/AppServices';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';

function StopMarker({
  map,
  stop: {seq, shipment},
}: {
  map: MapComponents;
  stop: Stop;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const point = getCoordinates(shipment);
  return (
    point && (
      <map.Marker
        key={`${seq}-${shipment.precision}`}
        point={point}
        accessibilityLabel={t('route.stopNumber', {seq})}>
        <View collapsable={false} style={styles.marker}>
          <Badge
            solid
            {...PRECISION_APPEARANCE[shipment.precision]}
            label={String(seq)}
          />
        </View>
      </map.Marker>
    )
  );
}

/** Renders nothing in a build without a map provider. */
export function RouteMap({
  route,
  height,
}: {
  route: Route;
  height: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const {map} = useDevice();
  const mapRef = useRef<MapViewHandle>(null);
  if (!map) {
    return null;
  }

  const stopPoints = getStopPoints(route.stops);
  const visiblePoints = stopPoints.length > 0 ? stopPoints : [route.endPoint];
  return (
    <View style={{height}}>
      <map.View
        ref={mapRef}
        accessibilityLabel={t('route.map')}
        initialPoints={visiblePoints}
        colorScheme={palette.colorScheme}>
        <map.Polyline points={stopPoints} color={palette.brand} />
        <map.Marker
          point={route.endPoint}
          accessibilityLabel={t('route.returnPoint')}>
          <View collapsable={false} style={[styles.marker, styles.returnPoint]}>
            <Icon name="flag-checkered" size={18} color="card" />
          </View>
        </map.Marker>
        {route.stops.map(stop => (
          <StopMarker key={stop.id} map={map} stop={stop} />
        ))}
      </map.View>
      <View style={styles.controls}>
        <IconButton
          variant="outline"
          icon="fit-to-screen-outline"
          label={t('route.fitMap')}
          onPress={() => mapRef.current?.fitToPoints(visiblePoints)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  marker: {
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: RADIUS.pill,
  },
  returnPoint: {padding: SPACING.xs, backgroundColor: palette.text},
  controls: {position: 'absolute', right: SPACING.lg, bottom: SPACING.md},
}));
