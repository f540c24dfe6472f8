import {
  getElement,
  groupBy,
  isRateEffective,
  PARTY_TYPES,
  type PartyType,
  type Rate,
} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoPartiesState} from '@/entities/settlement/ui/NoPartiesState';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {CardList} from '@/shared/ui/VirtualList';
import {useRatedParties} from '../model/useRatedParties';

export function RatesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {today} = useCompany();
  const {formatAmount} = useFormatters();
  const query = useRatedParties();
  const [partyType, setPartyType] = useState<PartyType>('driver');

  /** Shows the first rate of a unit, which is its most general one, and counts the others. */
  function formatUnitRates(unitRates: Rate[]): string {
    const {unit, amount, currency} = getElement(unitRates, 0);
    const text = `${formatAmount(amount, currency)} ${t(`rateUnit.${unit}.name`).toLowerCase()}`;
    return unitRates.length > 1 ? `${text} (+${unitRates.length - 1})` : text;
  }

  return (
    <Screen
      title={t('rates.title')}
      subtitle={t(`rates.subtitle.${partyType}`)}>
      <Tabs
        tabs={PARTY_TYPES.map(value => ({
          value,
          label: t(`settlements.tab.${value}`),
        }))}
        value={partyType}
        onChange={setPartyType}
      />
      <QueryView query={query}>
        {ratedParties => (
          <CardList
            key={partyType}
            items={ratedParties.filter(
              ({party}) => party.partyType === partyType,
            )}
            getKey={({party}) => party.partyId}
            onRefresh={query.refetch}
            emptyState={<NoPartiesState partyType={partyType} />}
            renderItem={({party: {partyId, partyName, active}, rates}) => {
              const currentRates = rates.filter(rate =>
                isRateEffective(rate, today),
              );
              const ratesByUnit = groupBy(currentRates, rate => rate.unit);
              return (
                <ListRow
                  leading={<Avatar name={partyName} />}
                  title={partyName}
                  subtitle={joinDetails(
                    !active && t('rates.inactive'),
                    ...[...ratesByUnit.values()].map(formatUnitRates),
                  )}
                  trailing={
                    active && currentRates.length === 0 ? (
                      <Badge
                        tone="warning"
                        icon="alert-outline"
                        label={t('rates.none')}
                      />
                    ) : (
                      <Icon name="chevron-right" />
                    )
                  }
                  onPress={() => navigation.navigate('PartyRates', {partyId})}
                />
              );
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
