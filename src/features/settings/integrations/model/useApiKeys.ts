import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {apiKeyEndpoints, type ApiKey} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {usePagedQuery} from '@/shared/api/queryHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useToast} from '@/shared/services/storeHooks';

interface ApiKeys {
  query: UseInfiniteQueryResult<ApiKey[]>;
  /** The key that `confirmation` asks about. It is kept during the sheet's closing animation. */
  selectedKey: ApiKey | undefined;
  confirmation: Disclosure;
  askToRevoke: (apiKey: ApiKey) => void;
  revokeKey: (apiKey: ApiKey) => void;
  isRevoking: boolean;
}

export function useApiKeys(): ApiKeys {
  const {t} = useTranslation();
  const showToast = useToast();
  const [selectedKey, setSelectedKey] = useState<ApiKey>();
  const confirmation = useDisclosure();
  const revocation = useApiMutation(apiKeyEndpoints.revoke, {
    onSuccess() {
      confirmation.close();
      showToast(t('apiKeys.revoked'));
    },
  });

  return {
    query: usePagedQuery(apiKeyEndpoints.list, {query: {}}),
    selectedKey,
    confirmation,
    askToRevoke(apiKey) {
      setSelectedKey(apiKey);
      confirmation.open();
    },
    revokeKey: ({id}) => revocation.mutate({params: {id}}),
    isRevoking: revocation.isPending,
  };
}
