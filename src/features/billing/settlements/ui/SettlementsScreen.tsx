import {PARTY_TYPES, type PartyType} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {PeriodField} from '@/entities/settlement/ui/PeriodField';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useCloseAll} from '../model/useCloseAll';
import {BalanceList} from './BalanceList';
import {CloseAllSheet} from './CloseAllSheet';
import {ClosedSettlementList} from './ClosedSettlementList';
import {PeriodExportButton} from './PeriodExportButton';

export function SettlementsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {today} = useCompany();
  const [tab, setTab] = useState<PartyType | 'closed'>('driver');
  const [chosenPeriod, setChosenPeriod] = useState<PeriodChoice>();
  const period = chosenPeriod ?? {periodTo: today};
  const canClose = usePermission('closeSettlement');
  const closeAll = useCloseAll(period);

  return (
    <Screen
      title={t('menu.Settlements')}
      headerRight={
        <>
          <PeriodExportButton />
          <IconButton
            variant="header"
            icon="tag-outline"
            label={t('rates.title')}
            onPress={() => navigation.navigate('Rates')}
          />
        </>
      }
      footer={
        canClose &&
        tab !== 'closed' &&
        closeAll.isAvailable && (
          <Button
            icon="check-all"
            label={t('closeAll.open')}
            onPress={closeAll.openConfirmation}
          />
        )
      }>
      <Tabs
        tabs={[...PARTY_TYPES, 'closed' as const].map(value => ({
          value,
          label: t(`settlements.tab.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'closed' ? (
        <ClosedSettlementList />
      ) : (
        <>
          <View style={styles.periodBar}>
            <PeriodField value={period} onChange={setChosenPeriod} />
          </View>
          <BalanceList partyType={tab} period={period} />
        </>
      )}
      <CloseAllSheet flow={closeAll} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodBar: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
