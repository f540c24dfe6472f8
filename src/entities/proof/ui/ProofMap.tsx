import {
  getCoordinates,
  type LatLng,
  type Proof,
  type ShipmentLocation,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMapBounds} from '@/shared/lib/getMapBounds';
import {useDevice} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

const MARKER_ICONS = {
  pin: {color: 'brand', name: 'map-marker', size: 40},
  currentPin: {color: 'violet', name: 'map-marker-check', size: 40},
  position: {color: 'orange', name: 'crosshairs-gps', size: 28},
} as const;

const TOP_OFFSET_RATIO = 0.6;

/** Adds a point north of the others, because a pin is drawn above its point. */
function addTopMargin(points: LatLng[]): LatLng[] {
  const {center, latSpan} = getMapBounds(points);
  return [...points, {...center, lat: center.lat + latSpan * TOP_OFFSET_RATIO}];
}

interface ProofMapProps {
  proof: Proof;
  /** Its pin is shown too when the office moved it after the driver saw the stop. */
  shipment: ShipmentLocation;
}

/** Shows the pin and the driver's position. Renders nothing without a position or a map provider. */
export function ProofMap({
  proof,
  shipment,
}: ProofMapProps): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const {map} = useDevice();
  const position = getCoordinates(proof);
  if (!map || !position) {
    return null;
  }

  const pin = getCoordinates(proof.snapshot);
  const isPinMoved =
    shipment.lat !== proof.snapshot.lat || shipment.lng !== proof.snapshot.lng;
  const markers = (
    [
      {name: 'pin', point: pin},
      {name: 'currentPin', point: isPinMoved ? getCoordinates(shipment) : null},
      {name: 'position', point: position},
    ] as const
  ).flatMap(({name, point}) => (point ? [{name, point}] : []));

  return (
    <Column gap="xs">
      <View style={styles.map}>
        <map.View
          accessibilityLabel={t('proofMap.title')}
          initialPoints={addTopMargin(markers.map(marker => marker.point))}
          colorScheme={palette.colorScheme}>
          {pin && (
            <map.Polyline points={[pin, position]} color={palette.orange} />
          )}
          {markers.map(({name, point}) => (
            <map.Marker
              key={name + palette.colorScheme}
              point={point}
              anchor={name === 'position' ? 'center' : 'bottom'}
              accessibilityLabel={t(`proofMap.marker.${name}`)}>
              <Icon {...MARKER_ICONS[name]} />
            </map.Marker>
          ))}
        </map.View>
      </View>
      <Row wrap>
        {markers.map(({name}) => (
          <Row key={name} gap="xs">
            <Icon {...MARKER_ICONS[name]} size={18} />
            <AppText size="small" color="muted">
              {t(`proofMap.marker.${name}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {height: 200, borderRadius: RADIUS.control, overflow: 'hidden'},
});
