import {isWindowOrdered} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ZoneField} from '@/entities/company/ui/ZoneField';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormField} from '@/shared/ui/formFields';
import {MoreOptions} from '@/shared/ui/MoreOptions';
import {TimeField} from '@/shared/ui/TimeField';
import type {ShipmentValues} from '../model/useShipmentEditForm';

/** The window, the amount to collect and the zone. It needs a `FormProvider`. */
export function OptionalFields({currency}: {currency: string}): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();
  const [windowStart, windowEnd, collectAmount] = useWatch({
    control,
    name: ['windowStart', 'windowEnd', 'collectAmount'],
  });

  return (
    <MoreOptions
      isInitiallyOpen={Boolean(windowStart ?? windowEnd ?? collectAmount)}>
      <FieldRow>
        <FormField control={control} name="windowStart">
          {field => (
            <TimeField
              {...field}
              label={t('shipmentField.windowStart')}
              placeholder={t('visitTerms.anyTime')}
            />
          )}
        </FormField>
        <FormField control={control} name="windowEnd">
          {field => (
            <TimeField
              {...field}
              label={t('shipmentField.windowEnd')}
              placeholder={t('visitTerms.anyTime')}
              error={
                isWindowOrdered({windowStart, windowEnd})
                  ? field.error
                  : t('visitTerms.reversedWindow')
              }
            />
          )}
        </FormField>
      </FieldRow>
      <FormField control={control} name="collectAmount">
        {field => (
          <AmountField
            {...field}
            value={field.value ?? ''}
            onChange={amount => field.onChange(amount || null)}
            currency={currency}
            label={t('shipmentField.collectAmount')}
            hint={t('visitTerms.collectHint')}
          />
        )}
      </FormField>
      <FormField control={control} name="zoneId">
        {field => <ZoneField {...field} />}
      </FormField>
    </MoreOptions>
  );
}
