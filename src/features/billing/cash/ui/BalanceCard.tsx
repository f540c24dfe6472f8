import type {CurrencyAmount} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/layout';

interface BalanceCardProps {
  balances: CurrencyAmount[];
  children?: ReactNode;
}

export function BalanceCard({
  balances,
  children,
}: BalanceCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatTotal} = useCashFormatters();
  return (
    <Card>
      <Column>
        <AppText color="muted">{t('cash.toHandIn')}</AppText>
        <AppText size="total" weight="bold">
          {formatTotal(balances)}
        </AppText>
        {balances.some(({amount}) => Number(amount) < 0) && (
          <AppText size="small" color="muted">
            {t('cash.negativeBalance')}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}
