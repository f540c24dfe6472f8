import {getLocalDate, type FailedDelivery} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {FAILURE_CAUSE_APPEARANCE} from '@/entities/route/model/routeAppearance';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {useDashboardLinks} from '../model/useDashboardLinks';

export function FailedDeliveryRow({
  failure,
}: {
  failure: FailedDelivery;
}): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason, formatTime, formatShortDate} = useFormatters();
  const {today, timeZone} = useCompany();
  const {openShipment} = useDashboardLinks();
  const {icon, tone} = FAILURE_CAUSE_APPEARANCE[failure.cause];

  return (
    <ListRow
      leading={<Icon name={icon} color={tone} />}
      title={getShipmentTitle(failure)}
      subtitle={joinDetails(
        formatFailureReason(failure.reason) ||
          t(`failureCause.${failure.cause}`),
        failure.driverName,
      )}
      trailing={
        getLocalDate(new Date(failure.at), timeZone) === today
          ? formatTime(failure.at)
          : formatShortDate(failure.at)
      }
      onPress={() => openShipment(failure.shipmentId)}
    />
  );
}
