import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useNewShipmentForm} from '../model/useNewShipmentForm';
import {ShipmentFields} from './ShipmentFields';

export function NewShipmentScreen(): ReactElement {
  const {t} = useTranslation();
  const form = useNewShipmentForm();
  const {control} = form;

  return (
    <FormScreen title={t('shipmentForm.createTitle')} form={form}>
      <FormField control={control} name="type">
        {field => <ChipGroup {...field} options={listShipmentTypeOptions(t)} />}
      </FormField>
      <FormCard>
        <FormField control={control} name="clientId">
          {field => <ClientField {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="trackingCode"
          label={t('shipmentField.trackingCode')}
          icon="barcode"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormCard>
      <FormProvider {...form}>
        <ShipmentFields canEditField={() => true} />
      </FormProvider>
    </FormScreen>
  );
}
