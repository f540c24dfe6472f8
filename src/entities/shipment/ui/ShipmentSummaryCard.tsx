import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {getShipmentTitle} from '../model/shipmentAppearance';
import {useCargoFormatter} from '../model/useCargoFormatter';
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
  const formatCargo = useCargoFormatter();
  return (
    <RowCard>
      <ListRow
        title={getShipmentTitle(shipment)}
        subtitle={`${shipment.addressText}\n${formatCargo(shipment)}`}
        trailing={<ShipmentStateBadge state={shipment.state} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
