import {PAYMENT_METHODS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {parsePaymentInput, type PaymentInput} from '@/shared/lib/paymentInput';
import {useCompany} from '@/shared/services/SessionContext';
import {Chip} from '@/shared/ui/Chip';
import {FieldError} from '@/shared/ui/Field';
import {Column, Row} from '@/shared/ui/layout';

const METHOD_ICONS = {
  cash: 'cash',
  transfer: 'cellphone',
  card: 'credit-card-outline',
  check: 'checkbook',
} as const;

export interface PaymentInputProps {
  value: PaymentInput;
  onChange: (value: PaymentInput) => void;
  /** Any text marks the part that is missing. */
  error: string | undefined;
}

interface PaymentFieldsProps extends PaymentInputProps {
  amountDue: string | null;
  /** Null for the company's. */
  currency: string | null;
}

export function PaymentFields({
  amountDue,
  currency,
  value,
  onChange,
  error,
}: PaymentFieldsProps): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const missingPart = error && parsePaymentInput(value, amountDue).missingPart;

  return (
    <Column gap="sm">
      {missingPart === 'method' && (
        <FieldError message={t('payment.methodMissing')} />
      )}
      <Row wrap>
        {PAYMENT_METHODS.map(method => (
          <View key={method} style={styles.choice}>
            <Chip
              icon={METHOD_ICONS[method]}
              label={t(`payment.method.${method}`)}
              isSelected={method === value.method}
              onPress={() => onChange({...value, method})}
            />
          </View>
        ))}
      </Row>
      {value.otherAmount !== null && (
        <AmountField
          label={t('payment.amount')}
          hint={t('payment.amountHint')}
          error={
            missingPart === 'amount' ? t('payment.amountInvalid') : undefined
          }
          currency={currency ?? company.currency}
          value={value.otherAmount}
          onChange={otherAmount => onChange({...value, otherAmount})}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({choice: {flexGrow: 1, flexBasis: '40%'}});
