import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {webhookEndpoints, type WebhookDelivery} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {usePagedQuery} from '@/shared/api/queryHooks';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useToast} from '@/shared/services/storeHooks';

/** A background job makes the attempts, and publishes no live update. */
const REFRESH_INTERVAL_MS = 3000;

interface WebhookDetail {
  deliveriesQuery: UseInfiniteQueryResult<WebhookDelivery[]>;
  sendTest: () => void;
  isSendingTest: boolean;
  resendDelivery: (delivery: WebhookDelivery) => void;
  deleteWebhook: () => void;
  isDeleting: boolean;
}

export function useWebhookDetail(webhookId: string): WebhookDetail {
  const {t} = useTranslation();
  const showToast = useToast();
  const exitScreen = useScreenExit();
  const params = {id: webhookId};
  const test = useApiMutation(webhookEndpoints.sendTest, {
    onSuccess: () => showToast(t('webhooks.testQueued')),
  });
  const resend = useApiMutation(webhookEndpoints.resendDelivery, {
    onSuccess: () => showToast(t('webhooks.resendQueued')),
  });
  const deletion = useApiMutation(webhookEndpoints.delete, {
    onSuccess: () => exitScreen(t('webhooks.deleted')),
  });

  return {
    deliveriesQuery: usePagedQuery(
      webhookEndpoints.listDeliveries,
      {params, query: {}},
      {refetchInterval: REFRESH_INTERVAL_MS},
    ),
    sendTest: () => test.mutate({params}),
    isSendingTest: test.isPending,
    resendDelivery: ({id}) => resend.mutate({params: {id}}),
    deleteWebhook: () => deletion.mutate({params}),
    isDeleting: deletion.isPending,
  };
}
