import {isShipmentOnHold, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useCompany} from '@/shared/services/SessionContext';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

interface CandidateRowProps {
  shipment: Shipment;
  isChecked: boolean;
  onToggle: () => void;
}

export function CandidateRow({
  shipment,
  isChecked,
  onToggle,
}: CandidateRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {today, maxAttempts} = useCompany();
  const {trackingCode, zoneName, addressText, serviceDate, boxCount} = shipment;
  // A list has no boxes, so the server is left to refuse a shipment with a missing one.
  const isOnHold = isShipmentOnHold({...shipment, boxes: []}, maxAttempts);
  const details = joinDetails(
    trackingCode,
    zoneName,
    serviceDate > today &&
      t('routesBoard.dueOn', {date: formatShortDate(serviceDate)}),
  );

  return (
    <ListRow
      title={getShipmentTitle(shipment)}
      subtitle={`${details}\n${addressText}`}
      trailing={
        isOnHold ? (
          <Badge tone="warning" label={t('addStops.onHold')} />
        ) : (
          t('counts.boxes', {count: boxCount})
        )
      }
      selection={{role: 'checkbox', isChecked}}
      onPress={isOnHold ? undefined : onToggle}
    />
  );
}
