import {groupBy, type Party, type Rate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/shared/services/SessionContext';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {getRateStatus} from '../model/getRateStatus';
import {RateRow} from './RateRow';

interface RateSectionsProps {
  party: Party;
  rates: Rate[];
}

/** One section per unit. */
export function CurrentRateSections({
  party,
  rates,
}: RateSectionsProps): ReactElement[] {
  const {t} = useTranslation();
  const {today} = useCompany();
  const ratesByUnit = groupBy(
    rates.filter(rate => getRateStatus(rate, today) === 'current'),
    rate => rate.unit,
  );
  return [...ratesByUnit].map(([unit, unitRates]) => (
    <Section
      key={unit}
      title={t(`rateUnit.${unit}.name`)}
      detail={
        unitRates.length > 1 ? t('rateConditions.mostSpecific') : undefined
      }>
      <RowCard>
        {unitRates.map(rate => (
          <RateRow key={rate.id} party={party} rate={rate} />
        ))}
      </RowCard>
    </Section>
  ));
}

export function InactiveRateSection({
  party,
  rates,
  status,
}: RateSectionsProps & {status: 'upcoming' | 'ended'}): ReactElement | null {
  const {t} = useTranslation();
  const {today} = useCompany();
  const statusRates = rates.filter(
    rate => getRateStatus(rate, today) === status,
  );
  if (statusRates.length === 0) {
    return null;
  }
  return (
    <Section title={t(`rates.status.${status}`)}>
      <RowCard>
        {statusRates.map(rate => (
          <RateRow key={rate.id} party={party} rate={rate} showUnit />
        ))}
      </RowCard>
    </Section>
  );
}
