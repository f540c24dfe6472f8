import {getCoordinates} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PointMap} from '@/entities/location/ui/PointMap';
import {PRECISION_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import {useDevice} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {usePalette} from '@/shared/theme/themeHooks';
import {Badge} from '@/shared/ui/Badge';
import type {LocationCorrection} from '../model/useLocationCorrection';

interface CorrectionMapProps {
  correction: LocationCorrection;
}

export function CorrectionMap({
  correction: {pin, point, setPoint, isChanged, nearbyPoint},
}: CorrectionMapProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {homeDepot} = useCompany();
  const {map} = useDevice();
  const storedPoint = getCoordinates(pin);

  return (
    <PointMap
      value={point}
      onChange={setPoint}
      fallbackCenter={nearbyPoint ?? homeDepot}
      style={styles.map}>
      {map && isChanged && storedPoint && (
        <>
          <map.Polyline
            points={[storedPoint, point ?? storedPoint]}
            color={palette.violet}
          />
          <map.Marker
            point={storedPoint}
            accessibilityLabel={t('correctLocation.previous')}>
            <Badge
              solid
              tone={PRECISION_APPEARANCE[pin.precision].tone}
              label={t('correctLocation.previous')}
            />
          </map.Marker>
        </>
      )}
    </PointMap>
  );
}

const styles = StyleSheet.create({map: {flex: 1, overflow: 'hidden'}});
