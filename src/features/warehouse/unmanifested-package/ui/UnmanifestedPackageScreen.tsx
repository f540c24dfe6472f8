import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useUnmanifestedPackage} from '../model/useUnmanifestedPackage';

export function UnmanifestedPackageScreen({
  route: {params},
}: ScreenProps<'UnmanifestedPackage'>): ReactElement {
  const {t} = useTranslation();
  const form = useUnmanifestedPackage(params.scannedCode);
  const {control} = form;

  return (
    <FormScreen
      title={t('unmanifested.title')}
      form={form}
      submitButton={{label: t('unmanifested.save')}}>
      <FormCard>
        <FormTextField
          control={control}
          name="trackingCode"
          label={t('shipmentField.trackingCode')}
          icon="barcode"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField control={control} name="clientId">
          {field => <ClientField {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="addressText"
          label={t('shipmentField.addressText')}
          placeholder={t('shipmentForm.addressHint')}
          icon="map-marker-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="postalCode"
          label={t('shipmentField.postalCode')}
          placeholder={t('common.optional')}
          icon="mailbox-outline"
          autoCapitalize="characters"
        />
        <FormTextField
          control={control}
          name="recipientName"
          label={t('shipmentField.recipientName')}
          placeholder={t('common.optional')}
          icon="account-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('shipmentField.phone')}
          placeholder={t('common.optional')}
          icon="phone-outline"
          keyboardType="phone-pad"
        />
      </FormCard>
    </FormScreen>
  );
}
