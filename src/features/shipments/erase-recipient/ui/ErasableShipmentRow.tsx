import {canEraseRecipient, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {ShipmentStateBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

interface ErasableShipmentRowProps {
  shipment: Shipment;
  isSelected: boolean;
  onToggle: () => void;
}

export function ErasableShipmentRow({
  shipment,
  isSelected,
  onToggle,
}: ErasableShipmentRowProps): ReactElement {
  const {t} = useTranslation();
  const text = {
    title: getShipmentTitle(shipment),
    subtitle: `${shipment.trackingCode}\n${shipment.addressText}`,
  };

  return canEraseRecipient(shipment) ? (
    <ListRow
      {...text}
      selection={{role: 'checkbox', isChecked: isSelected}}
      trailing={<ShipmentStateBadge state={shipment.state} />}
      onPress={onToggle}
    />
  ) : (
    <ListRow
      {...text}
      leading={<Icon name="checkbox-blank-off-outline" color="muted" />}
      trailing={t(
        shipment.recipientErasedAt ? 'erasure.erased' : 'erasure.notFinished',
      )}
    />
  );
}
