import {hasDefaultOutcomes, type PartyType, type Quote} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ZoneField} from '@/entities/company/ui/ZoneField';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {useOutcomeOptions} from '@/entities/settlement/model/useOutcomeOptions';
import {LineRow} from '@/entities/settlement/ui/LineRow';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormCard} from '@/shared/ui/FormCard';
import {NumberField} from '@/shared/ui/NumberField';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {SelectField} from '@/shared/ui/SelectField';
import {useShipmentQuote} from '../model/useShipmentQuote';

function QuoteResult({
  quote: {lines, total, currency, isUnrated},
  partyType,
}: {
  quote: Quote;
  partyType: PartyType;
}): ReactElement {
  const {t} = useTranslation();
  if (isUnrated) {
    return (
      <Banner
        tone="warning"
        icon="tag-off-outline"
        title={t('shipmentQuote.unratedTitle')}
        message={t('shipmentQuote.unratedMessage')}
      />
    );
  }
  return (
    <Section title={t('shipmentQuote.result')}>
      <TotalCard partyType={partyType} amount={total} currency={currency} />
      {lines.length > 0 && (
        <RowCard>
          {lines
            .filter(line => line.kind !== 'adjustment')
            .map(line => (
              <LineRow key={line.id} line={line} currency={currency} />
            ))}
        </RowCard>
      )}
    </Section>
  );
}

export function ShipmentQuoteScreen({
  route,
}: ScreenProps<'ShipmentQuote'>): ReactElement {
  const {party, rates, cargo} = route.params;
  const {t} = useTranslation();
  const outcomeOptions = useOutcomeOptions(party.partyType);
  const {shipment, changeShipment, isFieldInvalid, query} = useShipmentQuote(
    party.partyId,
    cargo,
  );
  const quantityNames = rates.some(({unit}) => unit === 'ft3' || unit === 'm3')
    ? (['weightLb', 'volumeFt3', 'boxCount'] as const)
    : (['weightLb', 'boxCount'] as const);

  return (
    <Screen title={t('shipmentQuote.title')} subtitle={party.partyName}>
      <ScrollBody>
        <FormCard>
          {!rates.every(hasDefaultOutcomes) && (
            <SelectField
              label={t('shipmentQuote.outcome')}
              options={outcomeOptions}
              value={shipment.outcome}
              onChange={outcome => changeShipment({outcome})}
            />
          )}
          {rates.some(rate => rate.clientId) && (
            <ClientField
              value={shipment.clientId}
              clearLabel={t('rateConditions.anyClient')}
              onChange={clientId => changeShipment({clientId})}
              onClear={() => changeShipment({clientId: null})}
            />
          )}
          <ZoneField
            value={shipment.zoneId}
            clearLabel={t('shipment.noZone')}
            onChange={zoneId => changeShipment({zoneId})}
          />
          <FieldRow>
            {quantityNames.map(name => (
              <NumberField
                key={name}
                label={t(`shipmentQuote.${name}`)}
                measure={name === 'boxCount' ? undefined : name}
                value={shipment[name]}
                onChange={value => changeShipment({[name]: value})}
                error={
                  isFieldInvalid(name) ? t('shipmentQuote.invalid') : undefined
                }
              />
            ))}
          </FieldRow>
        </FormCard>
        {query && (
          <QueryView query={query}>
            {quote => <QuoteResult quote={quote} partyType={party.partyType} />}
          </QueryView>
        )}
        {rates.some(({unit}) => unit === 'day' || unit === 'route') && (
          <AppText size="small" color="muted">
            {t('shipmentQuote.sharedNote')}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
