import type {ReactElement} from 'react';
import {AppText} from '@/shared/ui/AppText';
import {useSettlementFormatters} from '../model/useSettlementFormatters';

export interface AmountProps {
  amount: string;
  currency: string;
}

export function AmountText({amount, currency}: AmountProps): ReactElement {
  const {formatAmount} = useSettlementFormatters();
  return (
    <AppText weight="bold" align="right">
      {formatAmount(amount, currency)}
    </AppText>
  );
}
