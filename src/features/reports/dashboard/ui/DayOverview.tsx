import type {Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SetupChecklist} from '@/entities/company/ui/SetupChecklist';
import {SPACING} from '@/shared/theme/tokens';
import {CardSegment} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {VirtualList} from '@/shared/ui/VirtualList';
import {
  buildOverviewRows,
  type CardRow,
  type HeadingRow,
} from '../model/overviewRows';
import {useDashboardLinks} from '../model/useDashboardLinks';
import {DayProgressCard} from './DayProgressCard';
import {OpenUploadsSection} from './OpenUploadsSection';
import {OverviewCardRow, OverviewHeading} from './OverviewRows';
import {ReceivingCard} from './ReceivingCard';
import {ScanRateChart} from './ScanRateChart';

export function DayOverview({
  dashboard,
  onRefresh,
}: {
  dashboard: Dashboard;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const {openImport} = useDashboardLinks();
  const {routes, shipmentCounts, receiving, scansByHour, openUploads} =
    dashboard;
  const hasWork =
    routes.length > 0 || Object.values(shipmentCounts).some(count => count > 0);

  function renderRow(row: HeadingRow | CardRow, index: number): ReactElement {
    return 'isFirst' in row ? (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <OverviewCardRow row={row} dashboard={dashboard} />
      </CardSegment>
    ) : (
      <View style={[styles.heading, index > 0 && styles.laterHeading]}>
        <OverviewHeading row={row} dashboard={dashboard} />
      </View>
    );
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
          {openUploads.length > 0 && (
            <OpenUploadsSection uploads={openUploads} />
          )}
          {hasWork && <DayProgressCard dashboard={dashboard} />}
        </>
      }
      footer={
        <>
          {receiving.totalBoxCount > 0 && (
            <ReceivingCard receiving={receiving} />
          )}
          {scansByHour.length > 0 && (
            <ScanRateChart scansByHour={scansByHour} />
          )}
        </>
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
  heading: {paddingBottom: SPACING.sm},
  laterHeading: {paddingTop: SPACING.md},
});
