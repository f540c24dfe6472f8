import {isMeasureUnit, MEASURE_UNITS, type PartyType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_ICONS} from '@/entities/company/model/recordIcons';
import {useOutcomeOptions} from '@/entities/settlement/model/useOutcomeOptions';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormNumberField} from '@/shared/ui/formFields';
import {MultiSelectField} from '@/shared/ui/MultiSelectField';
import {Section} from '@/shared/ui/Section';
import type {RateForm} from '../model/useRateForm';

const WEIGHT_BOUNDS = ['minWeight', 'maxWeight'] as const;

export function ConditionFields({
  form: {control, unit, excludedConditions, zoneOptions},
  partyType,
}: {
  form: RateForm;
  partyType: PartyType;
}): ReactElement {
  const {t} = useTranslation();
  const outcomeOptions = useOutcomeOptions(partyType);

  return (
    <Section title={t('rateConditions.title')}>
      <FormCard>
        <FormField control={control} name="outcomes">
          {({value = [], onChange, error}) => (
            <MultiSelectField
              label={t('rateConditions.outcomes')}
              options={outcomeOptions}
              value={value}
              onChange={onChange}
              error={error && t('rateConditions.outcomesMissing')}
            />
          )}
        </FormField>
        {!excludedConditions.includes('clientId') && (
          <FormField control={control} name="clientId">
            {field => (
              <ClientField
                {...field}
                clearLabel={t('rateConditions.anyClient')}
                onClear={() => field.onChange(null)}
              />
            )}
          </FormField>
        )}
        {!excludedConditions.includes('zoneIds') && zoneOptions.length > 0 && (
          <FormField control={control} name="zoneIds">
            {field => (
              <MultiSelectField
                {...field}
                value={field.value ?? []}
                icon={RECORD_ICONS.zone}
                label={t('rateConditions.zones')}
                placeholder={t('rateConditions.anyZone')}
                options={zoneOptions}
              />
            )}
          </FormField>
        )}
        {!excludedConditions.includes('minWeightLb') && (
          <FieldRow>
            {WEIGHT_BOUNDS.map(bound => (
              <FormNumberField
                key={bound}
                control={control}
                name={`${bound}Lb`}
                measure="weightLb"
                label={t(`rateConditions.${bound}`)}
                placeholder={t('rateConditions.anyWeight')}
              />
            ))}
          </FieldRow>
        )}
        {(unit === 'box' || isMeasureUnit(unit)) && (
          <FormNumberField
            key={unit}
            control={control}
            name="includedQuantity"
            label={
              unit === 'box'
                ? t('rateConditions.includedBoxes')
                : t('rateConditions.includedMeasure', {
                    symbol: MEASURE_UNITS[unit].symbol,
                  })
            }
            placeholder={t('common.optional')}
            hint={t('rateConditions.includedHint')}
          />
        )}
      </FormCard>
    </Section>
  );
}
