import {
  getCoordinates,
  MAX_PLAUSIBLE_DEPOT_DISTANCE_M,
  measureDistanceM,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {CoordinatesField} from '@/entities/location/ui/CoordinatesField';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import type {LocationCorrection} from '../model/useLocationCorrection';

interface CorrectionPanelProps {
  correction: LocationCorrection;
}

export function CorrectionPanel({
  correction: {pin, point, setPoint, isChanged, proofPosition},
}: CorrectionPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance, formatShortDate} = useFormatters();
  const {homeDepot} = useCompany();
  const storedPoint = getCoordinates(pin);
  const newPoint = isChanged ? point : null;
  const depotDistanceM = point ? measureDistanceM(homeDepot, point) : 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}>
      <Row wrap justify="space-between">
        <AppText weight="medium">
          {newPoint && storedPoint
            ? t('correctLocation.moved', {
                distance: formatDistance(
                  measureDistanceM(storedPoint, newPoint),
                ),
              })
            : t('correctLocation.precision')}
        </AppText>
        <Row gap="xs">
          <PrecisionBadge precision={pin.precision} />
          {newPoint && pin.precision !== 'manual' && (
            <>
              <Icon name="arrow-right" size={18} />
              <PrecisionBadge precision="manual" />
            </>
          )}
        </Row>
      </Row>
      <CoordinatesField value={point} onChange={setPoint} />
      {depotDistanceM > MAX_PLAUSIBLE_DEPOT_DISTANCE_M && (
        <Banner
          tone="warning"
          icon="alert"
          title={t('correctLocation.farFromDepot', {
            distance: formatDistance(depotDistanceM),
          })}
          message={t('correctLocation.farFromDepotAdvice')}
        />
      )}
      {proofPosition && point !== proofPosition.point && (
        <Button
          variant="soft"
          icon="map-marker-check-outline"
          label={t('correctLocation.useProofPosition', {
            date: formatShortDate(proofPosition.at),
          })}
          onPress={() => setPoint(proofPosition.point)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  panel: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
