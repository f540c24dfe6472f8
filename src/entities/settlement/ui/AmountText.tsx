import type {ReactElement} from 'react';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {AppText} from '@/shared/ui/AppText';

export interface AmountProps {
  amount: string;
  currency: string;
}

export function AmountText({amount, currency}: AmountProps): ReactElement {
  const {formatAmount} = useFormatters();
  return (
    <AppText weight="bold" align="right">
      {formatAmount(amount, currency)}
    </AppText>
  );
}
