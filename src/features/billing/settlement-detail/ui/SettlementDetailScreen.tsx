import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSettlementSource} from '@/entities/settlement/model/getSettlementSource';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useSettlement} from '../model/useSettlement';
import {AdjustmentSection} from './AdjustmentSection';
import {CollectionCards} from './CollectionCards';
import {PaidSwitch} from './PaidSwitch';
import {PartyCard} from './PartyCard';
import {SettlementFooter} from './SettlementFooter';
import {SettlementMenu} from './SettlementMenu';
import {CloseBlockers, SettlementWarnings} from './SettlementNotices';
import {ShortageBanner} from './ShortageBanner';
import {WorkSections} from './WorkSections';

export function SettlementDetailScreen({
  route: {params},
}: ScreenProps<'SettlementDetail'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useSettlement(params);

  return (
    <QueryScreen title={t('settlement.title')} query={query}>
      {settlement => (
        <Screen
          title={
            settlement.number
              ? t('settlement.numbered', {number: settlement.number})
              : t('settlement.title')
          }
          subtitle={t(`settlement.document.${settlement.partyType}`)}
          headerRight={<SettlementMenu settlement={settlement} />}
          footer={
            <SettlementFooter
              settlement={settlement}
              onClosed={settlementId =>
                navigation.replaceParams({settlementId})
              }
            />
          }>
          <ScrollBody onRefresh={query.refetch}>
            <PartyCard
              settlement={settlement}
              isLoadingPeriod={query.isPlaceholderData}
              onPeriodChange={period => navigation.setParams(period)}
            />
            {settlement.id && settlement.state === 'closed' && (
              <PaidSwitch
                settlementId={settlement.id}
                paidOn={settlement.paidOn}
              />
            )}
            <CloseBlockers settlement={settlement} />
            <WorkSections settlement={settlement} />
            <ShortageBanner settlement={settlement} />
            <AdjustmentSection settlement={settlement} />
            <TotalCard
              partyType={settlement.partyType}
              amount={settlement.total}
              currency={settlement.currency}
            />
            <CollectionCards
              totals={settlement.collectionTotals}
              onOpenList={() =>
                navigation.navigate('SettlementCollections', {
                  source: getSettlementSource(settlement),
                  clientName: settlement.partyName,
                })
              }
            />
            <SettlementWarnings
              settlement={settlement}
              onShowPeriod={period => navigation.setParams(period)}
            />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
