import type {Precision, ShipmentState} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';
import {
  PRECISION_APPEARANCE,
  SHIPMENT_STATE_APPEARANCE,
} from '../model/shipmentAppearance';

export function ShipmentStateBadge({
  state,
}: {
  state: ShipmentState;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      {...SHIPMENT_STATE_APPEARANCE[state]}
      label={t(`shipmentState.${state}`)}
    />
  );
}

export function PrecisionBadge({
  precision,
}: {
  precision: Precision;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      {...PRECISION_APPEARANCE[precision]}
      label={t(`precision.${precision}`)}
    />
  );
}
