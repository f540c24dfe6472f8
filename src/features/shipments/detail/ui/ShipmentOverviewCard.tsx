import type {ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {useWindowFormatter} from '@/entities/shipment/model/useWindowFormatter';
import {
  PrecisionBadge,
  ShipmentStateBadge,
} from '@/entities/shipment/ui/ShipmentBadges';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge} from '@/shared/ui/Badge';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';

export function ShipmentOverviewCard({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const formatCargo = useCargoFormatter();
  const formatRelativeDate = useRelativeDateFormatter();
  const {formatAmount} = useFormatters();
  const formatWindow = useWindowFormatter();
  const {route, attempts, collectAmount, collectedAmount} = shipment;
  const windowText = formatWindow(shipment);

  return (
    <RowCard>
      <ListRow
        title={getShipmentTitle(shipment)}
        subtitle={`${formatCargo(shipment)}\n${shipment.phone}`.trim()}
        trailing={<ShipmentStateBadge state={shipment.state} />}
      />
      <ListRow
        title={shipment.addressText}
        subtitle={joinDetails(
          shipment.zoneName ?? t('shipment.noZone'),
          shipment.postalCode,
        )}
        trailing={
          !shipment.recipientErasedAt && (
            <PrecisionBadge precision={shipment.precision} />
          )
        }
      />
      <ListRow
        title={route ? route.driverName : t('shipmentField.serviceDate')}
        subtitle={joinDetails(
          route && t('route.number', {number: route.number}),
          route && t('route.stopNumber', {seq: route.seq}),
          attempts > 0 && t('shipmentDetail.attempts', {count: attempts}),
        )}
        trailing={formatRelativeDate(route?.date ?? shipment.serviceDate)}
      />
      {windowText !== null && (
        <ListRow title={t('visitTerms.window')} subtitle={windowText} />
      )}
      {collectAmount ? (
        <ListRow
          title={t('shipmentField.collectAmount')}
          subtitle={
            collectedAmount
              ? t('payment.collected', {
                  amount: formatAmount(
                    collectedAmount,
                    shipment.collectCurrency,
                  ),
                })
              : undefined
          }
          trailing={
            <Badge
              tone="violet"
              icon="cash"
              label={formatAmount(collectAmount, shipment.collectCurrency)}
            />
          }
        />
      ) : null}
      {shipment.instructionLabel ? (
        <ListRow
          title={t('records.instruction.label')}
          subtitle={shipment.instructionLabel}
        />
      ) : null}
      {shipment.notes ? (
        <ListRow title={t('shipmentField.notes')} subtitle={shipment.notes} />
      ) : null}
    </RowCard>
  );
}
