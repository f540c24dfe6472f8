import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useNewShipmentForm} from '../model/useNewShipmentForm';
import {IdentityFields} from './IdentityFields';
import {ShipmentFields} from './ShipmentFields';

export function NewShipmentScreen(): ReactElement {
  const {t} = useTranslation();
  const form = useNewShipmentForm();

  return (
    <FormScreen title={t('shipmentForm.createTitle')} form={form}>
      <FormProvider {...form}>
        <IdentityFields
          canEditField={() => true}
          trackingCodeHint={t('shipmentForm.generatedCodeHint')}
        />
        <ShipmentFields canEditField={() => true} />
      </FormProvider>
    </FormScreen>
  );
}
