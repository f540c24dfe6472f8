import type {Settlement} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';
import {Column} from '@/shared/ui/layout';
import {AmountText} from './AmountText';

interface PaymentAmountProps {
  settlement: Settlement;
  /** Off for a driver, whose office may not use the paid mark. */
  showsUnpaid?: boolean;
}

/** A closed settlement's total, above whether it is paid. */
export function PaymentAmount({
  settlement: {total, currency, paidOn},
  showsUnpaid,
}: PaymentAmountProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="xs" align="flex-end">
      <AmountText amount={total} currency={currency} />
      {paidOn ? (
        <Badge tone="success" icon="check" label={t('paymentStatus.paid')} />
      ) : (
        showsUnpaid && (
          <Badge tone="warning" label={t('paymentStatus.unpaid')} />
        )
      )}
    </Column>
  );
}
