import type {FailedDelivery} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecentTimeFormatter} from '@/entities/company/model/useRecentTimeFormatter';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {ListRow} from '@/shared/ui/ListRow';
import {useDashboardLinks} from '../model/useDashboardLinks';

export function FailedDeliveryRow({
  failure,
}: {
  failure: FailedDelivery;
}): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const {openShipment} = useDashboardLinks();

  return (
    <ListRow
      title={joinDetails(getShipmentTitle(failure), failure.clientName)}
      subtitle={joinDetails(
        formatFailureReason(failure.reason) ||
          t(`failureCause.${failure.cause}`),
        formatRecentTime(failure.at),
        failure.driverName,
      )}
      onPress={() => openShipment(failure.shipmentId)}
    />
  );
}
