import {
  apiKeyEndpoints,
  type CreatedApiKey,
  type NewApiKey,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';

interface ApiKeyForm {
  form: ApiForm<NewApiKey>;
  createdKey: CreatedApiKey | undefined;
}

export function useApiKeyForm(): ApiKeyForm {
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  const form = useApiForm({
    schema: apiKeyEndpoints.create.body,
    defaultValues: {name: ''},
    endpoint: apiKeyEndpoints.create,
    buildRequest: body => ({body}),
    onSuccess: apiKey => setCreatedKey(apiKey),
  });
  return {form, createdKey};
}
