import type {UseQueryResult} from '@tanstack/react-query';
import {
  billingDetailsEndpoints,
  billingDetailsSchema,
  type BillingDetails,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {cacheResponse, useApiQuery} from '@/shared/api/queryHooks';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import type {BillingOwner} from '@/shared/navigation/settingsParams';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';

const ENDPOINTS = {
  company: {
    get: billingDetailsEndpoints.getForCompany,
    update: billingDetailsEndpoints.updateForCompany,
  },
  client: {
    get: billingDetailsEndpoints.getForClient,
    update: billingDetailsEndpoints.updateForClient,
  },
};

export function useBillingDetails({
  type,
  id,
}: BillingOwner): UseQueryResult<BillingDetails> {
  return useApiQuery(ENDPOINTS[type].get, {params: {id}});
}

export function useBillingDetailsForm(
  {type, id}: BillingOwner,
  details: BillingDetails,
): ApiForm<BillingDetails> {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const exitScreen = useScreenExit();
  return useApiForm({
    schema: billingDetailsSchema,
    defaultValues: details,
    endpoint: ENDPOINTS[type].update,
    buildRequest: (_values, changes) => ({params: {id}, body: changes}),
    onSuccess(savedDetails) {
      // The form would otherwise open next time with the cached old values.
      cacheResponse(
        queryClient,
        ENDPOINTS[type].get,
        {params: {id}},
        savedDetails,
      );
      exitScreen(t('common.saved'));
    },
  });
}
