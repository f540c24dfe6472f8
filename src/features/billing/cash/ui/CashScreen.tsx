import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHeldCash} from '@/entities/assigned-route/model/useHeldCash';
import {useCashBalances} from '@/entities/cash/model/useCashBalances';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useSession} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {BalanceCard} from './BalanceCard';
import {CashEntryList} from './CashEntryList';

/** The balance is outside the list, because only the list needs a connection. */
function OwnCash(): ReactElement {
  const {user} = useSession();
  const balances = useHeldCash();
  return (
    <>
      <View style={styles.balance}>
        <BalanceCard balances={balances} />
      </View>
      <CashEntryList driverId={user.id} />
    </>
  );
}

function CompanyCash(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatTotal} = useCashFormatters();
  const query = useCashBalances();
  return (
    <QueryView query={query}>
      {({items}) => (
        <CashEntryList>
          {items.length > 0 && (
            <Section title={t('cash.withDrivers')} detail={formatTotal(items)}>
              <RowCard>
                {items.map(({driverId, driverName, amount, currency}) => (
                  <ListRow
                    key={driverId + currency}
                    title={driverName}
                    trailing={
                      <AmountText amount={amount} currency={currency} />
                    }
                    onPress={() =>
                      navigation.navigate('DriverCash', {driverId, driverName})
                    }
                  />
                ))}
              </RowCard>
            </Section>
          )}
        </CashEntryList>
      )}
    </QueryView>
  );
}

export function CashScreen(): ReactElement {
  const {t} = useTranslation();
  const isOfficeUser = usePermission('runOperations');
  return (
    <Screen title={t('menu.Cash')}>
      {isOfficeUser ? <CompanyCash /> : <OwnCash />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
});
