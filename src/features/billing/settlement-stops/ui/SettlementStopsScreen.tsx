import {
  formatInUnit,
  isMeasureUnit,
  MEASURE_UNITS,
  type SettlementStop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {usePermission} from '@/shared/services/storeHooks';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useSettlementStops} from '../model/useSettlementStops';

export function SettlementStopsScreen({
  route: {params},
}: ScreenProps<'SettlementStops'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canOpenShipments = usePermission('runOperations');
  const {formatShortDate, localeTag, formatShortPeriod} = useFormatters();
  const {formatLineTitle} = useSettlementFormatters();
  const {kind, unit, dateFrom, dateTo} = params.line;
  const query = useSettlementStops(params.source, params.line);

  function formatMeasure(quantity: number): string {
    return isMeasureUnit(unit)
      ? formatInUnit(quantity, unit, localeTag)
      : t('counts.boxes', {count: quantity});
  }

  function formatSignedMeasure(stop: SettlementStop): string {
    const quantity =
      stop[isMeasureUnit(unit) ? MEASURE_UNITS[unit].measure : 'boxCount'];
    if (stop.kind === 'reversal' || quantity < 0) {
      return `-${formatMeasure(Math.abs(quantity))}`;
    }
    return `${stop.kind === 'correction' ? '+' : ''}${formatMeasure(quantity)}`;
  }

  function openShipment({shipmentId}: SettlementStop): void {
    navigation.navigate('ShipmentDetail', {shipmentId});
  }

  return (
    <Screen
      title={formatLineTitle(params.line)}
      subtitle={joinDetails(
        kind !== 'period' && t(`settlement.section.${kind}`),
        formatShortPeriod(dateFrom, dateTo),
      )}>
      <PagedList
        query={query}
        renderItem={stop => (
          <ListRow
            title={stop.trackingCode}
            subtitle={[
              joinDetails(
                formatShortDate(stop.date),
                stop.routeNumber !== null &&
                  t('route.number', {number: stop.routeNumber}),
                stop.zoneName,
                stop.outcome !== 'delivered' &&
                  t(`rateOutcome.${stop.outcome}`),
              ),
              joinDetails(stop.recipientName, stop.addressText),
            ].join('\n')}
            trailing={formatSignedMeasure(stop)}
            onPress={canOpenShipments ? () => openShipment(stop) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-off-outline"
            title={t('common.noResults')}
            message={t('settlement.noStops')}
          />
        }
      />
    </Screen>
  );
}
