import {measureStopsLengthM, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RouteStateBadge, StopStateBadge} from '@/entities/route/ui/RouteBadges';
import {
  getShipmentTitle,
  PRECISION_APPEARANCE,
} from '@/entities/shipment/model/shipmentAppearance';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge} from '@/shared/ui/Badge';
import {Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Metric} from '@/shared/ui/Metric';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {CardList} from '@/shared/ui/VirtualList';

export function StopList({
  route,
  onRefresh,
}: {
  route: Route;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  return (
    <CardList
      items={route.stops}
      getKey={stop => String(stop.seq)}
      onRefresh={onRefresh}
      header={
        <Row wrap justify="space-between">
          <Metric
            value={formatDistance(measureStopsLengthM(route.stops))}
            label={joinDetails(
              t('counts.stops', {count: route.stopCount}),
              t('counts.boxes', {count: route.totalBoxCount}),
            )}
          />
          <RouteStateBadge state={route.state} />
        </Row>
      }
      renderItem={({id, seq, state, shipment}) => (
        <ListRow
          leading={
            <Badge
              solid
              tone={PRECISION_APPEARANCE[shipment.precision].tone}
              label={String(seq)}
            />
          }
          title={joinDetails(
            getShipmentTitle(shipment),
            id === route.startStopId && t('routeDetail.start'),
          )}
          subtitle={shipment.addressText}
          trailing={
            state === 'pending' ? (
              <PrecisionBadge precision={shipment.precision} />
            ) : (
              <StopStateBadge state={state} />
            )
          }
        />
      )}
    />
  );
}
