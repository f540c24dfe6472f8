import type {ProposedRoute} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEstimateFormatters} from '@/entities/route/model/useEstimateFormatters';
import {MapDot} from '@/entities/route/ui/RouteMarkers';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {Tone} from '@/shared/theme/palettes';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {useLoadFormatter} from '../model/useLoadFormatter';

const NEARLY_FULL_PERCENT = 95;

/** Shows the fuller of weight and volume, for a vehicle that limits either. */
function LoadBar({
  route,
  label,
}: {
  route: ProposedRoute;
  label: string;
}): ReactElement | null {
  const {maxWeightLb, maxVolumeFt3} = route.limits;
  if (maxWeightLb === null && maxVolumeFt3 === null) {
    return null;
  }
  const percent = Math.round(
    100 *
      Math.max(
        route.weightLb / (maxWeightLb ?? Infinity),
        route.volumeFt3 / (maxVolumeFt3 ?? Infinity),
      ),
  );
  const tone: Tone = percent >= NEARLY_FULL_PERCENT ? 'warning' : 'brand';
  return (
    <View style={styles.loadBar}>
      <ProgressBar
        label={label}
        value={Math.min(percent, 100)}
        max={100}
        tone={percent > 100 ? 'danger' : tone}
      />
    </View>
  );
}

export function ProposedRouteRow({
  route,
  color,
}: {
  route: ProposedRoute;
  color: string;
}): ReactElement {
  const {t} = useTranslation();
  const {formatEstimatedTime} = useEstimateFormatters();
  const formatLoad = useLoadFormatter();

  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row>
        <MapDot color={color} />
        <Row fill wrap style={styles.names}>
          <AppText weight="medium">{route.driverName}</AppText>
          <AppText size="small" color="muted" numberOfLines={1}>
            {route.zoneName}
          </AppText>
        </Row>
        <AppText size="small" weight="bold">
          {t('estimate.time', {
            time: formatEstimatedTime(route.estimatedFinishAt),
          })}
        </AppText>
      </Row>
      <Row justify="space-between">
        <AppText size="small" color="muted">
          {formatLoad(route)}
        </AppText>
        <LoadBar route={route} label={formatLoad(route)} />
      </Row>
      {route.priorStopCount > 0 && (
        <AppText size="small" color="muted">
          {t('proposal.priorStops', {count: route.priorStopCount})}
        </AppText>
      )}
      {route.exceededLimits.length > 0 && (
        <AppText size="small" weight="medium" color="danger">
          {joinDetails(
            ...route.exceededLimits.map(limit =>
              t(`proposal.exceeded.${limit}`),
            ),
          )}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  names: {rowGap: 0},
  loadBar: {width: 80},
});
