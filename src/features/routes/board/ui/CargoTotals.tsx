import {sumBy, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {AppText} from '@/shared/ui/AppText';

export function CargoTotals({
  items,
}: {
  items: Pick<Shipment, 'boxCount' | 'weightLb'>[];
}): ReactElement {
  const formatCargo = useCargoFormatter();
  return (
    <AppText size="small" color="muted">
      {formatCargo({
        boxCount: sumBy(items, item => item.boxCount),
        weightLb: sumBy(items, item => item.weightLb),
      })}
    </AppText>
  );
}
