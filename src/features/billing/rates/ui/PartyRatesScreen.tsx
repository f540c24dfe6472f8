import {groupBy, listRateGaps} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {getRateStatus, RATE_STATUSES} from '../model/getRateStatus';
import {useRatedParties} from '../model/useRatedParties';
import {RateRow} from './RateRow';

export function PartyRatesScreen({
  route: {params},
}: ScreenProps<'PartyRates'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {today} = useCompany();
  const {formatRateGap} = useSettlementFormatters();
  const query = useRatedParties();
  const {party, rates = []} =
    query.data?.find(item => item.party.partyId === params.partyId) ?? {};
  const ratesByStatus = groupBy(rates, rate => getRateStatus(rate, today));

  return (
    <Screen
      title={t('rates.title')}
      subtitle={party?.partyName}
      footer={
        party && (
          <Button
            icon="plus"
            label={t('rateForm.title.create')}
            onPress={() =>
              navigation.navigate('RateForm', {party, mode: 'create', rates})
            }
          />
        )
      }>
      <QueryView query={query}>
        {() =>
          party && rates.length > 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              {listRateGaps(rates).map(gap => (
                <Banner
                  key={`${gap.unit} ${gap.dateFrom}`}
                  tone="warning"
                  icon="tag-off-outline"
                  title={t('rates.gapTitle', formatRateGap(gap))}
                  message={t('rates.gapMessage')}
                />
              ))}
              {RATE_STATUSES.filter(status => ratesByStatus.has(status)).map(
                status => (
                  <Section key={status} title={t(`rates.status.${status}`)}>
                    <RowCard>
                      {ratesByStatus.get(status)?.map(rate => (
                        <RateRow key={rate.id} party={party} rate={rate} />
                      ))}
                    </RowCard>
                  </Section>
                ),
              )}
              <Button
                variant="outline"
                icon="content-copy"
                label={t(`rateCopy.open.${party.partyType}`)}
                onPress={() => navigation.navigate('RateCopy', {party})}
              />
            </ScrollBody>
          ) : (
            <EmptyState
              icon="tag-outline"
              title={t('rates.emptyTitle')}
              message={t('rates.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
