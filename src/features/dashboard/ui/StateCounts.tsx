import {
  ROUTE_STATES,
  SHIPMENT_STATES,
  sumBy,
  type Dashboard,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ROUTE_STATE_APPEARANCE} from '@/entities/route/model/routeAppearance';
import {SHIPMENT_STATE_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import type {ColorName} from '@/shared/theme/palettes';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import type {Appearance} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {Section} from '@/shared/ui/Section';
import {Touchable} from '@/shared/ui/Touchable';
import {useDashboardLinks} from '../model/useDashboardLinks';

function getCountColor(count: number, {tone}: Appearance): ColorName {
  if (count === 0) {
    return 'muted';
  }
  return tone === 'neutral' ? 'text' : tone;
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
          <Touchable
            key={state}
            onPress={() => openShipments(state)}
            style={styles.shipmentCell}>
            <Metric
              size="subtitle"
              value={counts[state]}
              label={t(`shipmentState.${state}`)}
              color={getCountColor(
                counts[state],
                SHIPMENT_STATE_APPEARANCE[state],
              )}
            />
          </Touchable>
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
    <Row gap="xs" align="stretch">
      {ROUTE_STATES.map(state => (
        <Touchable
          key={state}
          aria-label={`${counts[state]} ${t(`routeState.${state}`)}`}
          onPress={() => openRoutes(state)}
          style={styles.routeCell}>
          <AppText
            size="subtitle"
            weight="bold"
            color={getCountColor(counts[state], ROUTE_STATE_APPEARANCE[state])}>
            {counts[state]}
          </AppText>
          <AppText size="caption" color="muted" align="center">
            {t(`routeState.${state}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingLeft: SPACING.lg},
  shipmentCell: {width: '33.3%', minHeight: 44, justifyContent: 'center'},
  routeCell: {flex: 1, alignItems: 'center', paddingVertical: SPACING.sm},
});
