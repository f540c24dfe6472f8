import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useDashboard} from '../model/useDashboard';
import {DayProgressCard} from './DayProgressCard';
import {FailedDeliveriesSection} from './FailedDeliveriesSection';
import {RoutesSection} from './RoutesSection';
import {ShipmentCountsSection} from './ShipmentCountsSection';

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatters();
  const {query, openShipments, openRoute, openImport} = useDashboard();

  return (
    <Screen
      title={t('menu.Dashboard')}
      subtitle={query.data && formatLongDate(query.data.date)}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {dashboard =>
            Object.values(dashboard.shipmentCounts).every(
              count => count === 0,
            ) ? (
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
            ) : (
              <>
                <DayProgressCard dashboard={dashboard} />
                <ShipmentCountsSection
                  counts={dashboard.shipmentCounts}
                  onOpenState={openShipments}
                />
                <RoutesSection dashboard={dashboard} onOpenRoute={openRoute} />
                <FailedDeliveriesSection
                  failures={dashboard.failedDeliveries}
                />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
