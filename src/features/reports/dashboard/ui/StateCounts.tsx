import {
  ROUTE_STATES,
  SHIPMENT_STATES,
  sumBy,
  type Dashboard,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ROUTE_STATE_APPEARANCE} from '@/entities/route/model/routeAppearance';
import {SHIPMENT_STATE_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import type {ColorName} from '@/shared/theme/palettes';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import type {Appearance} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Touchable} from '@/shared/ui/Touchable';
import {useDashboardLinks} from '../model/useDashboardLinks';

function getCountColor(count: number, {tone}: Appearance): ColorName {
  if (count === 0) {
    return 'muted';
  }
  return tone === 'neutral' ? 'text' : tone;
}

interface CountCellProps {
  count: number;
  label: string;
  appearance: Appearance;
  columnCount: number;
  onPress: () => void;
}

function CountCell({
  count,
  label,
  appearance,
  columnCount,
  onPress,
}: CountCellProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
      <AppText
        size="subtitle"
        weight="bold"
        align="center"
        color={getCountColor(count, appearance)}>
        {formatNumber(count)}
        <AppText size="caption" color="muted">{`\n${label}`}</AppText>
      </AppText>
    </Touchable>
  );
}

export function ShipmentCountsSection({
  counts,
}: {
  counts: Dashboard['shipmentCounts'];
}): ReactElement {
  const {t} = useTranslation();
  const {openShipments} = useDashboardLinks();
  const states = SHIPMENT_STATES.filter(
    state => state !== 'canceled' || counts.canceled > 0,
  );

  return (
    <Section
      title={t('menu.Shipments')}
      detail={t('dashboard.countToday', {
        total: sumBy(states, state => counts[state]),
      })}
      onDetailPress={openShipments}>
      <Card flush style={styles.grid}>
        {states.map(state => (
          <CountCell
            key={state}
            count={counts[state]}
            label={t(`dashboard.shipmentCount.${state}`, {
              count: counts[state],
            })}
            appearance={SHIPMENT_STATE_APPEARANCE[state]}
            columnCount={3}
            onPress={() => openShipments(state)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function RouteCounts({
  counts,
}: {
  counts: Dashboard['routeCounts'];
}): ReactElement {
  const {t} = useTranslation();
  const {openRoutes} = useDashboardLinks();

  return (
    <View style={styles.grid}>
      {ROUTE_STATES.map(state => (
        <CountCell
          key={state}
          count={counts[state]}
          label={t(`dashboard.routeCount.${state}`, {count: counts[state]})}
          appearance={ROUTE_STATE_APPEARANCE[state]}
          columnCount={isTextEnlarged() ? 2 : ROUTE_STATES.length}
          onPress={() => openRoutes(state)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.xs},
  cell: {paddingVertical: SPACING.xs},
});
