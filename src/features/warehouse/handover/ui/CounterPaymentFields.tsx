import {proofReasonSchema} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PaymentSection} from '@/entities/cash/ui/PaymentSection';
import {TextField} from '@/shared/ui/TextField';
import type {CounterPayments} from '../model/useCounterPayments';

export function CounterPaymentFields({
  payments,
}: {
  payments: CounterPayments;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {payments.shipments.map(shipment => (
        <PaymentSection
          key={shipment.id}
          shipment={shipment}
          isNamed={payments.shipments.length > 1}
          value={payments.getInput(shipment)}
          onChange={input => payments.setInput(shipment, input)}
          error={payments.error}
        />
      ))}
      {payments.needsNote && (
        <TextField
          label={t('payment.note')}
          maxLength={proofReasonSchema.maxLength ?? undefined}
          value={payments.note}
          onChangeText={payments.setNote}
        />
      )}
    </>
  );
}
