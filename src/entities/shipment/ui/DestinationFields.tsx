import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormTextField} from '@/shared/ui/formFields';

type Destination = Pick<
  Shipment,
  'recipientName' | 'addressText' | 'postalCode' | 'phone'
>;

/** Requires a `FormProvider` whose form has these fields. */
export function DestinationFields(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<Destination>();
  return (
    <>
      <FormTextField
        control={control}
        name="recipientName"
        label={t('shipmentField.recipientName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="addressText"
        label={t('shipmentField.addressText')}
        placeholder={t('shipmentForm.addressHint')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="postalCode"
          label={t('shipmentField.postalCode')}
          autoCapitalize="characters"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('shipmentField.phone')}
          inputMode="tel"
        />
      </FieldRow>
    </>
  );
}
