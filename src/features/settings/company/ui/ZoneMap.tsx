import type {LatLng, Zone} from '@tramo/domain';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMapBounds} from '@/shared/lib/getMapBounds';
import {useDevice} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {getZoneVertices, MIN_VERTEX_COUNT} from '../model/polygonVertices';

/** The alpha channel of a fill, appended to a `#RRGGBB` color. */
const FILL_ALPHA = '33';

/** About 2 km on each side of the depot. */
const DEPOT_MARGIN_DEGREES = 0.02;

interface ZoneMapProps {
  vertices: LatLng[];
  otherZones: Zone[];
  onPress?: (point: LatLng) => void;
  /** Markers above the polygons. */
  children?: ReactNode;
}

function getSurroundingPoints({lat, lng}: LatLng): LatLng[] {
  return [-DEPOT_MARGIN_DEGREES, DEPOT_MARGIN_DEGREES].map(offset => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}

/** Shows one zone's polygon among the others. Renders nothing in a build without a map provider. */
export function ZoneMap({
  vertices,
  otherZones,
  onPress,
  children,
}: ZoneMapProps): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const {homeDepot} = useCompany();
  const {map} = useDevice();
  if (!map) {
    return null;
  }

  const drawnZones = otherZones.filter(zone => zone.polygon);
  const initialPoints =
    vertices.length > 0
      ? vertices
      : [
          ...getSurroundingPoints(homeDepot),
          ...drawnZones.flatMap(getZoneVertices),
        ];

  return (
    <View style={styles.frame}>
      <map.View
        accessibilityLabel={t('polygonEditor.map')}
        initialPoints={initialPoints}
        colorScheme={palette.colorScheme}
        onPress={onPress}>
        {drawnZones.map(zone => (
          <Fragment key={zone.id}>
            <map.Polygon
              points={getZoneVertices(zone)}
              color={palette.neutral}
              fillColor={palette.neutral + FILL_ALPHA}
            />
            <map.Marker
              point={getMapBounds(getZoneVertices(zone)).center}
              accessibilityLabel={zone.name}>
              <View collapsable={false}>
                <Badge solid label={zone.name} />
              </View>
            </map.Marker>
          </Fragment>
        ))}
        {vertices.length >= MIN_VERTEX_COUNT && (
          <map.Polygon
            points={vertices}
            color={palette.brand}
            fillColor={palette.brand + FILL_ALPHA}
          />
        )}
        {children}
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: 320, overflow: 'hidden', borderRadius: RADIUS.card},
});
