import {getSuccessKind, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PaymentSection} from '@/entities/cash/ui/PaymentSection';
import {useShipment} from '@/entities/shipment/model/useShipment';
import {ShipmentSummaryCard} from '@/entities/shipment/ui/ShipmentSummaryCard';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {useOfficeProofForm} from '../model/useOfficeProofForm';

function OfficeProofForm({shipment}: {shipment: Shipment}): ReactElement {
  const {t} = useTranslation();
  const form = useOfficeProofForm(shipment);

  return (
    <FormScreen
      title={t('officeProof.title')}
      subtitle={shipment.trackingCode}
      form={form}>
      <ShipmentSummaryCard shipment={shipment} />
      <FormCard>
        <FormTextField
          control={form.control}
          name="receiverName"
          label={t(`proof.subject.${getSuccessKind(shipment.type)}`)}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="reason"
          label={t('officeProof.reason')}
          multiline
        />
      </FormCard>
      <FormField control={form.control} name="payment">
        {field => <PaymentSection {...field} shipment={shipment} />}
      </FormField>
      <Banner
        tone="brand"
        icon="information-outline"
        title={t(`officeProof.heading.${shipment.type}`)}
        message={t('officeProof.message')}
      />
    </FormScreen>
  );
}

export function OfficeProofScreen({
  route,
}: ScreenProps<'OfficeProof'>): ReactElement {
  const {t} = useTranslation();
  const query = useShipment(route.params.shipmentId);
  return (
    <QueryScreen title={t('officeProof.title')} query={query}>
      {shipment => <OfficeProofForm shipment={shipment} />}
    </QueryScreen>
  );
}
