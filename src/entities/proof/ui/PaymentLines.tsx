import {
  findPaymentFlag,
  isSamePayment,
  type Payment,
  type Proof,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {DetailLine} from './DetailLine';

/** The payment as its author recorded it, and as the office corrected it. */
export function PaymentLines({proof}: {proof: Proof}): ReactElement | null {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {formatPayment} = useCashFormatters();
  const {payment, amountDue, currency, collection} = proof;
  if (!payment && !amountDue && !collection) {
    return null;
  }

  function describePayment(paid: Payment | null): string {
    return paid ? formatPayment(paid, currency) : t('payment.none');
  }

  const isAsDue = findPaymentFlag(payment, amountDue) === null;
  return (
    <>
      <DetailLine
        icon={payment ? 'cash' : 'cash-off'}
        tone={isAsDue ? 'success' : 'warning'}
        text={describePayment(payment)}
        trailingText={
          isAsDue
            ? undefined
            : t('payment.due', {
                amount: formatAmount(amountDue ?? '0.00', currency),
              })
        }
      />
      {!isSamePayment(payment, collection) && (
        <DetailLine
          icon="cash-refund"
          text={
            collection
              ? t('payment.correctedTo', {payment: describePayment(collection)})
              : t('payment.returned')
          }
        />
      )}
    </>
  );
}
