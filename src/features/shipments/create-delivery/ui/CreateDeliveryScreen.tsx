import {countBoxesInState, type ShipmentWithBoxes} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useShipment} from '@/entities/shipment/model/useShipment';
import {DestinationFields} from '@/entities/shipment/ui/DestinationFields';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {Section} from '@/shared/ui/Section';
import {useDeliveryForm} from '../model/useDeliveryForm';
import {DeliveryCreatedScreen} from './DeliveryCreatedScreen';

function DeliveryForm({pickup}: {pickup: ShipmentWithBoxes}): ReactElement {
  const {t} = useTranslation();
  const [delivery, setDelivery] = useState<ShipmentWithBoxes>();
  const form = useDeliveryForm(pickup, setDelivery);

  if (delivery) {
    return <DeliveryCreatedScreen delivery={delivery} />;
  }
  return (
    <FormScreen
      title={t('createDelivery.title')}
      subtitle={joinDetails(
        pickup.trackingCode,
        t('counts.boxes', {
          count: countBoxesInState(pickup.boxes, 'in_warehouse'),
        }),
      )}
      form={form}
      submitButton={{
        icon: 'truck-plus-outline',
        label: t('createDelivery.title'),
      }}>
      <Section title={t('shipmentForm.destination')}>
        <FormCard>
          <FormProvider {...form}>
            <DestinationFields />
          </FormProvider>
          <FormTextField
            control={form.control}
            name="notes"
            label={t('shipmentField.notes')}
            multiline
          />
        </FormCard>
      </Section>
      <FormCard>
        <FormTextField
          control={form.control}
          name="trackingCode"
          label={t('shipmentField.trackingCode')}
          hint={t('createDelivery.trackingCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}

export function CreateDeliveryScreen({
  route,
}: ScreenProps<'CreateDelivery'>): ReactElement {
  const {t} = useTranslation();
  const query = useShipment(route.params.shipmentId);
  return (
    <QueryScreen title={t('createDelivery.title')} query={query}>
      {pickup => <DeliveryForm pickup={pickup} />}
    </QueryScreen>
  );
}
