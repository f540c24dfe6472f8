import {isAwaitingVisit} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useChargeForm} from '../model/useChargeForm';

const PARTY_ORDER = ['client', 'driver'] as const;

export function ChargeFormScreen({
  route,
}: ScreenProps<'ChargeForm'>): ReactElement {
  const {shipment} = route.params;
  const {t} = useTranslation();
  const form = useChargeForm(shipment);
  const {control} = form;

  return (
    <FormScreen
      title={t('shipmentCharge.add')}
      subtitle={joinDetails(shipment.trackingCode, shipment.clientName)}
      form={form}>
      <FormCard>
        <FormField control={control} name="partyType">
          {field => (
            <ChipGroup
              {...field}
              options={PARTY_ORDER.map(value => ({
                value,
                label: t(`shipmentCharge.party.${value}`),
              }))}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="label"
          label={t('adjustment.description')}
          hint={t('shipmentCharge.labelHint')}
        />
        <FormField control={control} name="amount">
          {field => (
            <AmountField
              {...field}
              currency={form.currency}
              label={t('adjustment.amount')}
              error={field.error && t('adjustment.amountInvalid')}
            />
          )}
        </FormField>
      </FormCard>
      {isAwaitingVisit(shipment) && (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={t('shipmentCharge.pendingNotice')}
        />
      )}
    </FormScreen>
  );
}
