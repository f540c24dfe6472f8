import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useWebhookForm} from '../model/useWebhookForm';
import {SecretScreen} from './SecretScreen';

export function WebhookFormScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, createdWebhook} = useWebhookForm();

  if (createdWebhook) {
    return (
      <SecretScreen
        title={t('webhooks.secret')}
        clientName={createdWebhook.clientName}
        secret={createdWebhook.secret}
      />
    );
  }
  return (
    <FormScreen
      title={t('webhooks.add')}
      form={form}
      submitButton={{label: t('webhooks.create')}}>
      <FormCard>
        <FormField control={form.control} name="clientId">
          {field => <ClientField {...field} hint={t('webhooks.clientHint')} />}
        </FormField>
        <FormTextField
          control={form.control}
          name="url"
          label={t('webhooks.url')}
          hint={t('webhooks.urlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}
