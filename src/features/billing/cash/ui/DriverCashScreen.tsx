import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashBalances} from '@/entities/cash/model/useCashBalances';
import type {ScreenProps} from '@/shared/navigation/screens';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {BalanceCard} from './BalanceCard';
import {CashEntryList} from './CashEntryList';
import {DepositButton} from './DepositButton';

export function DriverCashScreen({
  route: {params},
}: ScreenProps<'DriverCash'>): ReactElement {
  const {t} = useTranslation();
  const query = useCashBalances(params.driverId);
  return (
    <Screen title={params.driverName} subtitle={t('menu.Cash')}>
      <QueryView query={query}>
        {({items}) => (
          <CashEntryList driverId={params.driverId}>
            {items.map(balance => (
              <BalanceCard key={balance.currency} balances={[balance]}>
                <DepositButton balance={balance} />
              </BalanceCard>
            ))}
          </CashEntryList>
        )}
      </QueryView>
    </Screen>
  );
}
