import {
  getCoordinates,
  isAwaitingVisit,
  isPinDoubtful,
  type ShipmentDetail,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCorrectionOpener} from '@/entities/location/model/useCorrectionOpener';
import {PRECISION_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDevice} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';

/** Takes no touches, so that the screen scrolls over it. Renders nothing without a pin or a map provider. */
function PinMap({shipment}: {shipment: ShipmentDetail}): ReactElement | null {
  const {t} = useTranslation();
  const {colorScheme} = usePalette();
  const {map} = useDevice();
  const point = getCoordinates(shipment);
  if (!map || !point) {
    return null;
  }
  return (
    <View style={styles.map}>
      <map.View
        key={`${point.lat},${point.lng}`}
        accessibilityLabel={t('pointEditor.map')}
        initialPoints={[point]}
        colorScheme={colorScheme}>
        <map.Marker
          key={shipment.precision + colorScheme}
          point={point}
          anchor="bottom"
          accessibilityLabel={t('pins.location')}>
          <Icon
            name="map-marker"
            size={40}
            color={PRECISION_APPEARANCE[shipment.precision].tone}
          />
        </map.Marker>
      </map.View>
    </View>
  );
}

/** Shows the pin and where it came from. */
export function LocationCard({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const openCorrection = useCorrectionOpener();
  const {pinVisit, precision} = shipment;
  return (
    <Card>
      <PinMap shipment={shipment} />
      <AppText size="small" color="muted">
        {pinVisit
          ? t('pins.learnedFrom', {
              driverName: pinVisit.driverName,
              date: formatShortDate(pinVisit.occurredAt),
            })
          : t(`pins.source.${precision}`)}
      </AppText>
      {isAwaitingVisit(shipment) && (
        <Button
          variant={isPinDoubtful(shipment) ? 'soft' : 'outline'}
          icon="map-marker-radius-outline"
          label={t('correctLocation.title')}
          onPress={() => openCorrection([shipment])}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 120,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
