import type {ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useShipment} from '@/entities/shipment/model/useShipment';
import {RescheduleNotice} from '@/entities/shipment/ui/RescheduleNotice';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {FormScreen} from '@/shared/ui/FormScreen';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {useShipmentEditForm} from '../model/useShipmentEditForm';
import {BoxRemovalSheet} from './BoxRemovalSheet';
import {IdentityFields} from './IdentityFields';
import {RouteAreaSheets} from './RouteAreaSheets';
import {ShipmentFields} from './ShipmentFields';

function ShipmentEditForm({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const form = useShipmentEditForm(shipment);

  return (
    <FormScreen
      title={t('shipmentForm.editTitle')}
      subtitle={shipment.trackingCode}
      notice={form.isPostponed && <RescheduleNotice shipment={shipment} />}
      form={form}>
      <FormProvider {...form}>
        <IdentityFields
          canEditField={form.canEditField}
          trackingCodeHint={t('shipmentForm.changedCodeHint')}
        />
        <ShipmentFields
          collectCurrency={shipment.collectCurrency}
          canEditField={form.canEditField}
        />
      </FormProvider>
      {!(form.canEditField('boxCount') && form.canEditField('addressText')) && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          title={t('shipmentForm.lockedTitle')}
          message={t('shipmentForm.lockedMessage')}
        />
      )}
      {form.leftRoute && (
        <RouteAreaSheets shipment={shipment} route={form.leftRoute} />
      )}
      <BoxRemovalSheet removal={form.boxRemoval} />
    </FormScreen>
  );
}

export function EditShipmentScreen({
  route,
}: ScreenProps<'EditShipment'>): ReactElement {
  const {t} = useTranslation();
  const query = useShipment(route.params.shipmentId);
  return (
    <QueryScreen title={t('shipmentForm.editTitle')} query={query}>
      {shipment => <ShipmentEditForm shipment={shipment} />}
    </QueryScreen>
  );
}
