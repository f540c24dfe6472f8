import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentRow} from '@/entities/shipment/ui/ShipmentRow';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useReportShipments} from '../model/useReportShipments';

export function ReportShipmentsScreen({
  route: {params},
}: ScreenProps<'ReportShipments'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortDate, formatPeriod} = useFormatters();
  const query = useReportShipments(params.query);

  return (
    <Screen
      title={params.title}
      subtitle={formatPeriod(params.query.dateFrom, params.query.dateTo)}>
      <PagedList
        query={query}
        renderItem={shipment => (
          <ShipmentRow
            shipment={shipment}
            dateText={formatShortDate(shipment.serviceDate)}
            onPress={() =>
              navigation.navigate('ShipmentDetail', {shipmentId: shipment.id})
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="package-variant"
            title={t('common.noResults')}
            message={t('reports.noShipments')}
          />
        }
      />
    </Screen>
  );
}
