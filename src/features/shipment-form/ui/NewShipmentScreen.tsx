import {SHIPMENT_TYPES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {Row} from '@/shared/ui/layout';
import {useNewShipmentForm} from '../model/shipmentForms';
import {ShipmentFields} from './ShipmentFields';

export function NewShipmentScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, submitForm, isSaving} = useNewShipmentForm();
  const {control} = form;

  return (
    <FormScreen
      title={t('shipmentForm.createTitle')}
      isDirty={form.formState.isDirty}
      isSaving={isSaving}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }>
      <FormField control={control} name="type">
        {({value, onChange}) => (
          <Row wrap>
            {SHIPMENT_TYPES.map(type => (
              <Chip
                key={type}
                label={t(`shipmentType.${type}`)}
                isSelected={type === value}
                onPress={() => onChange(type)}
              />
            ))}
          </Row>
        )}
      </FormField>
      <Card>
        <FormField control={control} name="clientId">
          {boundProps => <ClientField {...boundProps} />}
        </FormField>
        <FormTextField
          control={control}
          name="trackingCode"
          label={t('shipmentField.trackingCode')}
          icon="barcode"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <FormProvider {...form}>
        <ShipmentFields canEditField={() => true} />
      </FormProvider>
    </FormScreen>
  );
}
