import type {ShipmentEvent} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {AppText} from '@/shared/ui/AppText';

export function EventPayment({
  event: {type, details},
}: {
  event: ShipmentEvent;
}): ReactElement | null {
  const {formatPayment, formatTotal} = useCashFormatters();
  switch (type) {
    case 'payment_collected':
    case 'payment_reversed':
      return (
        <AppText size="small">
          {formatPayment(details, details.currency)}
        </AppText>
      );
    case 'payment_skipped':
      return <AppText size="small">{formatTotal([details])}</AppText>;
    default:
      return null;
  }
}
