import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useApiKeyForm} from '../model/useApiKeyForm';
import {SecretScreen} from './SecretScreen';

export function ApiKeyFormScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, createdKey} = useApiKeyForm();

  if (createdKey) {
    return (
      <SecretScreen
        title={t('apiKeys.key')}
        clientName={createdKey.clientName}
        secret={createdKey.key}
      />
    );
  }
  return (
    <FormScreen
      title={t('apiKeys.add')}
      form={form}
      submitButton={{label: t('apiKeys.create')}}>
      <FormCard>
        <FormField control={form.control} name="clientId">
          {field => <ClientField {...field} hint={t('apiKeys.clientHint')} />}
        </FormField>
        <FormTextField
          control={form.control}
          name="name"
          label={t('apiKeys.name')}
          hint={t('apiKeys.nameHint')}
        />
      </FormCard>
    </FormScreen>
  );
}
