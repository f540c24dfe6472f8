import {
  SHIPMENT_STATES,
  sumBy,
  type Dashboard,
  type ShipmentState,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SHIPMENT_STATE_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import {SPACING} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Metric} from '@/shared/ui/Metric';
import {Section} from '@/shared/ui/Section';
import {Touchable} from '@/shared/ui/Touchable';

const COUNTED_STATES = SHIPMENT_STATES.filter(state => state !== 'canceled');

interface ShipmentCountsSectionProps {
  counts: Dashboard['shipmentCounts'];
  onOpenState: (state: ShipmentState) => void;
}

export function ShipmentCountsSection({
  counts,
  onOpenState,
}: ShipmentCountsSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Section
      title={t('menu.Shipments')}
      detail={t('dashboard.countToday', {
        total: sumBy(COUNTED_STATES, state => counts[state]),
      })}>
      <Card flush style={styles.grid}>
        {COUNTED_STATES.map(state => (
          <Touchable
            key={state}
            onPress={() => onOpenState(state)}
            style={styles.cell}>
            <Metric
              size="subtitle"
              value={counts[state]}
              label={t(`shipmentState.${state}`)}
              color={
                counts[state] > 0
                  ? SHIPMENT_STATE_APPEARANCE[state].tone
                  : 'muted'
              }
            />
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingLeft: SPACING.lg},
  cell: {width: '33.3%', minHeight: 44, justifyContent: 'center'},
});
