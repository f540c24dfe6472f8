import {
  getActiveStops,
  getPendingStops,
  groupBy,
  measureStopsLengthM,
  PRECISIONS,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStopCount} from '@/entities/route/model/routeAppearance';
import {RouteStateBadge} from '@/entities/route/ui/RouteBadges';
import {PRECISION_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

/** Names the marker colors that occur among `stops`. */
function PrecisionLegend({stops}: {stops: Stop[]}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const stopsByPrecision = groupBy(stops, stop => stop.shipment.precision);
  return (
    <Row wrap style={styles.legend}>
      {PRECISIONS.filter(precision => stopsByPrecision.has(precision)).map(
        precision => {
          const {tone, icon} = PRECISION_APPEARANCE[precision];
          return (
            <Row key={precision} gap="xs">
              <View style={[styles.swatch, {backgroundColor: palette[tone]}]}>
                <Icon name={icon} size={14} color="onSolid" />
              </View>
              <AppText size="small" color="muted">
                {t(`precision.${precision}`)}{' '}
                <AppText size="small" weight="bold">
                  {stopsByPrecision.get(precision)?.length}
                </AppText>
              </AppText>
            </Row>
          );
        },
      )}
    </Row>
  );
}

export function RouteTotals({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const formatCargo = useCargoFormatter();
  return (
    <Column gap="sm">
      <PrecisionLegend stops={getPendingStops(route)} />
      <Row>
        <Column fill>
          <AppText size="heading" weight="bold">
            {formatDistance(measureStopsLengthM(getActiveStops(route)))}
          </AppText>
          <AppText size="small" color="muted">
            {joinDetails(
              formatStopCount(t, route),
              formatCargo({
                boxCount: route.totalBoxCount,
                weightLb: route.weightLb,
              }),
            )}
          </AppText>
        </Column>
        <RouteStateBadge state={route.state} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: SPACING.md, rowGap: SPACING.xs},
  swatch: {padding: 2, borderRadius: RADIUS.pill},
});
