import type {CashBalance} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

/** The section is in a list's header, whose rows are all mounted. */
const INITIAL_BALANCE_COUNT = 20;

interface DriverBalanceSectionProps {
  balances: CashBalance[];
}

export function DriverBalanceSection({
  balances,
}: DriverBalanceSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatTotal} = useCashFormatters();
  const fullList = useDisclosure();
  const visibleBalances = fullList.isOpen
    ? balances
    : balances.slice(0, INITIAL_BALANCE_COUNT);
  return (
    <Section title={t('cash.withDrivers')} detail={formatTotal(balances)}>
      <RowCard>
        {visibleBalances.map(({driverId, driverName, amount, currency}) => (
          <ListRow
            key={driverId + currency}
            title={driverName}
            trailing={<AmountText amount={amount} currency={currency} />}
            onPress={() =>
              navigation.navigate('DriverCash', {driverId, driverName})
            }
          />
        ))}
        {visibleBalances.length < balances.length && (
          <Button
            variant="text"
            label={t('cash.showAllDrivers')}
            onPress={fullList.open}
          />
        )}
      </RowCard>
    </Section>
  );
}
