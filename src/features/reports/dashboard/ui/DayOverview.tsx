import type {Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SetupChecklist} from '@/entities/company/ui/SetupChecklist';
import {SPACING} from '@/shared/theme/tokens';
import {CardSegment} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Section} from '@/shared/ui/Section';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {VirtualList} from '@/shared/ui/VirtualList';
import {buildOverviewRows, type OverviewRow} from '../model/overviewRows';
import {useDashboardLinks} from '../model/useDashboardLinks';
import {DayProgressCard} from './DayProgressCard';
import {FailedDeliveryRow} from './FailedDeliveryRow';
import {RouteProgressRow} from './RouteProgressRow';
import {ScanRateChart} from './ScanRateChart';
import {RouteCounts, ShipmentCountsSection} from './StateCounts';

export function DayOverview({
  dashboard,
  onRefresh,
}: {
  dashboard: Dashboard;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const {openRoutes, openImport} = useDashboardLinks();
  const {routes, shipmentCounts, scansByHour} = dashboard;
  const hasWork =
    routes.length > 0 || Object.values(shipmentCounts).some(count => count > 0);

  function renderRow(row: OverviewRow): ReactElement {
    switch (row.type) {
      case 'routeCounts':
        return (
          <CardSegment isFirst isLast={routes.length === 0}>
            <RouteCounts counts={dashboard.routeCounts} />
          </CardSegment>
        );
      case 'route':
        return (
          <CardSegment isFirst={false} isLast={row.route === routes.at(-1)}>
            <RouteProgressRow route={row.route} today={dashboard.date} />
          </CardSegment>
        );
      case 'failureHeading':
        return (
          <View style={styles.heading}>
            <Section
              title={t(`dashboard.failures.${row.shipmentType}`)}
              detail={t('counts.shipments', {count: row.count})}
            />
          </View>
        );
      case 'failure':
        return (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <FailedDeliveryRow failure={row.failure} />
          </CardSegment>
        );
    }
  }

  return (
    <VirtualList
      items={hasWork ? buildOverviewRows(dashboard) : []}
      getKey={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      onRefresh={onRefresh}
      header={
        <>
          <SetupChecklist />
          {hasWork && (
            <>
              <DayProgressCard dashboard={dashboard} />
              <ShipmentCountsSection counts={shipmentCounts} />
              <Section
                title={t('menu.Routes')}
                detail={t('dashboard.countToday', {total: routes.length})}
                onDetailPress={openRoutes}
              />
            </>
          )}
        </>
      }
      footer={
        scansByHour.length > 0 && <ScanRateChart scansByHour={scansByHour} />
      }
      emptyState={
        <EmptyState
          icon="weather-sunset-up"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
          action={{
            label: t('import.title'),
            icon: 'file-upload-outline',
            onPress: openImport,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.md, paddingBottom: SPACING.sm},
});
