import {
  getRemainingAmount,
  paymentSchema,
  type CashBalance,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/layout';

interface DepositFieldProps {
  balance: CashBalance;
  value: string;
  onChange: (amount: string) => void;
  error: string | undefined;
}

/** Takes the amount that a driver hands in, and compares it with their balance. */
export function DepositField({
  balance: {amount, currency, driverName},
  value,
  onChange,
  error,
}: DepositFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const isAmount = paymentSchema.shape.amount.safeParse(value).success;
  const shortage = isAmount ? getRemainingAmount(amount, value) : null;
  const surplus = isAmount ? getRemainingAmount(value, amount) : null;
  const difference = shortage ?? surplus;
  const differenceType = shortage ? 'short' : 'over';

  return (
    <Column gap="sm">
      <AmountField
        label={t('deposit.amount')}
        error={error && t('payment.amountInvalid')}
        currency={currency}
        value={value}
        onChange={onChange}
      />
      {value === '' && Number(amount) > 0 && (
        <Row>
          <Chip
            label={t('deposit.all', {amount: formatAmount(amount, currency)})}
            onPress={() => onChange(amount)}
          />
        </Row>
      )}
      {difference !== null && (
        <Banner
          tone="warning"
          icon={shortage ? 'cash-minus' : 'cash-plus'}
          title={t(`deposit.${differenceType}.title`, {
            amount: formatAmount(difference, currency),
          })}
          message={t(`deposit.${differenceType}.message`, {driverName})}
        />
      )}
    </Column>
  );
}
