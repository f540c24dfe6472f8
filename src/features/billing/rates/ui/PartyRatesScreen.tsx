import {listRateGaps, NO_TERMS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useRatedParties} from '../model/useRatedParties';
import {QuoteLink} from './QuoteLink';
import {CurrentRateSections, InactiveRateSection} from './RateSections';
import {TermsSection} from './TermsSection';

export function PartyRatesScreen({
  route: {params},
}: ScreenProps<'PartyRates'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const {formatRateGap} = useSettlementFormatters();
  const query = useRatedParties();
  const {
    party,
    rates = [],
    terms = NO_TERMS,
  } = query.data?.find(item => item.party.partyId === params.partyId) ?? {};
  const currency = party?.currency ?? company.currency;

  return (
    <Screen
      title={party?.partyName ?? t('rates.title')}
      subtitle={party && joinDetails(t('rates.title'), currency)}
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
              <CurrentRateSections party={party} rates={rates} />
              <InactiveRateSection
                party={party}
                rates={rates}
                status="upcoming"
              />
              <TermsSection party={party} terms={terms} currency={currency} />
              <QuoteLink party={party} rates={rates} />
              <InactiveRateSection party={party} rates={rates} status="ended" />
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
