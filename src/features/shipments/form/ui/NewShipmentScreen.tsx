import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useNewShipmentForm} from '../model/useNewShipmentForm';
import {AssignmentFields} from './AssignmentFields';
import {IdentityFields} from './IdentityFields';
import {ShipmentFields} from './ShipmentFields';

export function NewShipmentScreen({
  route: {params},
}: ScreenProps<'NewShipment'>): ReactElement {
  const {t} = useTranslation();
  const form = useNewShipmentForm(params);

  return (
    <FormScreen title={t('shipmentForm.createTitle')} form={form}>
      <FormProvider {...form}>
        <IdentityFields
          canEditField={() => true}
          trackingCodeHint={t('shipmentForm.generatedCodeHint')}
        />
        <ShipmentFields canEditField={() => true} />
      </FormProvider>
      <AssignmentFields assignment={form.assignment} type={form.type} />
    </FormScreen>
  );
}
