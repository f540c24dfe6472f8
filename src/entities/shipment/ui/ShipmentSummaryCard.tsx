import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {getShipmentTitle} from '../model/shipmentAppearance';
import {ShipmentStateBadge} from './ShipmentBadges';

interface ShipmentSummaryCardProps {
  shipment: Shipment;
  onPress?: () => void;
}

/** Names the shipment that a screen acts on. */
export function ShipmentSummaryCard({
  shipment,
  onPress,
}: ShipmentSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();
  const cargo = joinDetails(
    t('counts.boxes', {count: shipment.boxCount}),
    shipment.weightLb > 0 && formatWeight(shipment.weightLb),
  );
  return (
    <RowCard>
      <ListRow
        title={getShipmentTitle(shipment)}
        subtitle={`${shipment.addressText}\n${cargo}`}
        trailing={<ShipmentStateBadge state={shipment.state} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
