import {
  webhookEndpoints,
  type CreatedWebhook,
  type NewWebhook,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';

interface WebhookForm {
  form: ApiForm<NewWebhook>;
  createdWebhook: CreatedWebhook | undefined;
}

export function useWebhookForm(): WebhookForm {
  const [createdWebhook, setCreatedWebhook] = useState<CreatedWebhook>();
  const form = useApiForm({
    schema: webhookEndpoints.create.body,
    defaultValues: {url: ''},
    endpoint: webhookEndpoints.create,
    buildRequest: body => ({body}),
    onSuccess: webhook => setCreatedWebhook(webhook),
  });
  return {form, createdWebhook};
}
