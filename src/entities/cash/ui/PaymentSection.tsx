import {getAmountDue, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Section} from '@/shared/ui/Section';
import {PaymentFields, type PaymentInputProps} from './PaymentFields';

interface PaymentSectionProps extends PaymentInputProps {
  shipment: Shipment;
  /** Names the shipment, on a form that has several. */
  isNamed?: boolean;
}

/** Asks how the shipment's amount was paid. It is absent when nothing is due. */
export function PaymentSection({
  shipment,
  isNamed,
  ...inputProps
}: PaymentSectionProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {value, onChange} = inputProps;
  const {trackingCode, recipientName, collectCurrency} = shipment;
  const amountDue = getAmountDue(shipment);
  const isFullAmount = value.otherAmount === null;
  if (!amountDue) {
    return null;
  }
  return (
    <Section
      title={t('visitTerms.collect', {
        amount: formatAmount(amountDue, collectCurrency),
      })}
      detail={t(isFullAmount ? 'payment.otherAmount' : 'payment.fullAmount')}
      onDetailPress={() =>
        onChange({...value, otherAmount: isFullAmount ? '' : null})
      }>
      {isNamed && (
        <AppText size="small">
          {joinDetails(trackingCode, recipientName)}
        </AppText>
      )}
      <PaymentFields
        {...inputProps}
        amountDue={amountDue}
        currency={collectCurrency}
      />
    </Section>
  );
}
