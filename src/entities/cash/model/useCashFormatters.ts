import {sumByCurrency, type CurrencyAmount, type Payment} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';

interface CashFormatters {
  /** "$45.50 + €10.00", or zero for no amounts. */
  formatTotal: (amounts: CurrencyAmount[]) => string;
  /** "$45.50 · Cash" */
  formatPayment: (payment: Payment, currency: string | null) => string;
}

export function useCashFormatters(): CashFormatters {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return {
    formatTotal: amounts =>
      sumByCurrency(amounts)
        .filter(({amount}) => Number(amount) !== 0)
        .map(({amount, currency}) => formatAmount(amount, currency))
        .join(' + ') || formatAmount('0.00'),
    formatPayment: ({amount, method}, currency) =>
      joinDetails(
        formatAmount(amount, currency),
        t(`payment.method.${method}`),
      ),
  };
}
