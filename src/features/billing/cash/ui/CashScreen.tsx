import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHeldCash} from '@/entities/assigned-route/model/useHeldCash';
import {useCashBalances} from '@/entities/cash/model/useCashBalances';
import {useSession} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {BalanceCard} from './BalanceCard';
import {CashEntryList} from './CashEntryList';
import {DriverBalanceSection} from './DriverBalanceSection';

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
  const query = useCashBalances();
  return (
    <QueryView query={query}>
      {({items}) => (
        <CashEntryList>
          {items.length > 0 && <DriverBalanceSection balances={items} />}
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
