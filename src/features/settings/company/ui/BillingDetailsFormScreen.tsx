import {BILLING_FIELDS, type BillingDetails} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import type {BillingOwner} from '@/shared/navigation/settingsParams';
import {AppText} from '@/shared/ui/AppText';
import {FormCard} from '@/shared/ui/FormCard';
import {FormTextField} from '@/shared/ui/formFields';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {
  useBillingDetails,
  useBillingDetailsForm,
} from '../model/useBillingDetailsForm';
import {ReadOnlyField} from './ReadOnlyField';
import {SettingsFormScreen} from './SettingsFormScreen';

const INPUT_PROPS = {
  legalName: {autoCapitalize: 'words'},
  address: {autoCapitalize: 'words', multiline: true},
  taxNumber: {autoCapitalize: 'characters', autoCorrect: false},
  phone: {inputMode: 'tel'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  terms: {multiline: true},
} as const;

function BillingDetailsForm({
  owner,
  details,
}: {
  owner: BillingOwner;
  details: BillingDetails;
}): ReactElement {
  const {t} = useTranslation();
  const form = useBillingDetailsForm(owner, details);
  return (
    <SettingsFormScreen
      title={t('billingDetails.title')}
      subtitle={owner.name}
      form={form}
      readOnlyContent={BILLING_FIELDS.map(field => (
        <ReadOnlyField
          key={field}
          label={t(`billingDetails.field.${field}`)}
          value={details[field]}
        />
      ))}>
      <FormCard>
        <AppText color="muted">
          {t(`billingDetails.purpose.${owner.type}`)}
        </AppText>
        {BILLING_FIELDS.map(field => (
          <FormTextField
            key={field}
            control={form.control}
            name={field}
            label={t(`billingDetails.field.${field}`)}
            {...INPUT_PROPS[field]}
          />
        ))}
      </FormCard>
    </SettingsFormScreen>
  );
}

export function BillingDetailsFormScreen({
  route: {params: owner},
}: ScreenProps<'BillingDetailsForm'>): ReactElement {
  const {t} = useTranslation();
  const query = useBillingDetails(owner);
  return (
    <QueryScreen title={t('billingDetails.title')} query={query}>
      {details => <BillingDetailsForm owner={owner} details={details} />}
    </QueryScreen>
  );
}
