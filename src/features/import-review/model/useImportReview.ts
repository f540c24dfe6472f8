import type {UseQueryResult} from '@tanstack/react-query';
import {importEndpoints, type ImportBatch} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';

interface ImportReview {
  query: UseQueryResult<ImportBatch>;
  saveImport: (options: {skipInvalid: boolean}) => void;
  isSaving: boolean;
  discardImport: () => void;
  isDiscarding: boolean;
}

export function useImportReview(batchId: string): ImportReview {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const params = {id: batchId};

  const saveMutation = useApiMutation(importEndpoints.save, {
    onSuccess({savedCount}) {
      showToast(t('importReview.saved', {count: savedCount}));
      navigation.popTo('Main', {screen: 'Shipments', params: {filter: {}}});
    },
  });
  const discardMutation = useApiMutation(importEndpoints.discard, {
    onSuccess: () => navigation.goBack(),
  });

  return {
    query: useApiQuery(importEndpoints.get, {params}),
    saveImport: body => saveMutation.mutate({params, body}),
    isSaving: saveMutation.isPending,
    discardImport: () => discardMutation.mutate({params}),
    isDiscarding: discardMutation.isPending,
  };
}
