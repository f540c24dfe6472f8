import {
  countReceivedBoxes,
  shipmentEndpoints,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '@/shared/api/queryHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {Section} from '@/shared/ui/Section';
import {useDeliveryForm} from '../model/useDeliveryForm';
import {DeliveryCreatedScreen} from './DeliveryCreatedScreen';

function DeliveryForm({pickup}: {pickup: ShipmentWithBoxes}): ReactElement {
  const {t} = useTranslation();
  const {control, isDirty, isSaving, submitForm, delivery} =
    useDeliveryForm(pickup);

  if (delivery) {
    return <DeliveryCreatedScreen delivery={delivery} />;
  }
  return (
    <FormScreen
      title={t('createDelivery.title')}
      subtitle={joinDetails(
        pickup.trackingCode,
        t('counts.boxes', {count: countReceivedBoxes(pickup.boxes)}),
      )}
      isDirty={isDirty}
      isSaving={isSaving}
      footer={
        <Button
          icon="truck-plus-outline"
          label={t('createDelivery.title')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }>
      <Section title={t('createDelivery.destination')} />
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
        autoCapitalize="words"
      />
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
      <FormTextField
        control={control}
        name="notes"
        label={t('shipmentField.notes')}
        multiline
      />
      <FormTextField
        control={control}
        name="trackingCode"
        label={t('shipmentField.trackingCode')}
        hint={t('createDelivery.trackingCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function CreateDeliveryScreen({
  route,
}: ScreenProps<'CreateDelivery'>): ReactElement {
  const {t} = useTranslation();
  const query = useApiQuery(shipmentEndpoints.get, {
    params: {id: route.params.shipmentId},
  });
  return (
    <QueryScreen title={t('createDelivery.title')} query={query}>
      {pickup => <DeliveryForm pickup={pickup} />}
    </QueryScreen>
  );
}
