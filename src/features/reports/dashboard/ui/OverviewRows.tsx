import type {Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@/shared/services/AppServices';
import {Section} from '@/shared/ui/Section';
import type {CardRow, HeadingRow} from '../model/overviewRows';
import {listVanPositions} from '../model/roadRoutes';
import {useDashboardLinks} from '../model/useDashboardLinks';
import {FailedDeliveryRow} from './FailedDeliveryRow';
import {RoadStatusText} from './RoadStatusText';
import {RouteProgressRow} from './RouteProgressRow';
import {RowWithCall} from './RowWithCall';
import {RouteCounts, ShipmentCountsSection} from './StateCounts';

export function OverviewHeading({
  row,
  dashboard,
}: {
  row: HeadingRow;
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation();
  const {map} = useDevice();
  const {openFleetMap, openRoutes} = useDashboardLinks();

  switch (row.type) {
    case 'roadHeading':
      return map && listVanPositions(dashboard).length > 0 ? (
        <Section
          title={t('dashboard.onTheRoad')}
          detail={t('dashboard.map')}
          onDetailPress={openFleetMap}
        />
      ) : (
        <Section title={t('dashboard.onTheRoad')} />
      );
    case 'failureHeading':
      return (
        <Section
          title={t(`dashboard.failures.${row.shipmentType}`)}
          detail={t('counts.shipments', {count: row.count})}
        />
      );
    case 'shipmentCounts':
      return <ShipmentCountsSection counts={dashboard.shipmentCounts} />;
    case 'routeHeading':
      return (
        <Section
          title={t('menu.Routes')}
          detail={t('dashboard.countToday', {total: dashboard.routes.length})}
          onDetailPress={openRoutes}
        />
      );
  }
}

export function OverviewCardRow({
  row,
  dashboard,
}: {
  row: CardRow;
  dashboard: Dashboard;
}): ReactElement {
  switch (row.type) {
    case 'roadRoute':
      return (
        <RowWithCall phone={row.route.driverPhone}>
          <RouteProgressRow route={row.route} today={dashboard.date}>
            <RoadStatusText status={row.route} />
          </RouteProgressRow>
        </RowWithCall>
      );
    case 'failure':
      return (
        <RowWithCall phone={row.failure.phone}>
          <FailedDeliveryRow failure={row.failure} />
        </RowWithCall>
      );
    case 'routeCounts':
      return <RouteCounts counts={dashboard.routeCounts} />;
    case 'route':
      return <RouteProgressRow route={row.route} today={dashboard.date} />;
  }
}
