import type {UseQueryResult} from '@tanstack/react-query';
import {
  importEndpoints,
  type ImportBatch,
  type ImportOptions,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useToast} from '@/shared/services/storeHooks';
import {useCellCorrections, type CellCorrections} from './useCellCorrections';

export interface ImportValidation {
  query: UseQueryResult<ImportBatch>;
  corrections: CellCorrections;
  updateOptions: (options: Partial<ImportOptions>) => void;
  isUpdatingOptions: boolean;
  openColumns: () => void;
  openRow: (row: number) => void;
  saveImport: (options: {skipInvalid: boolean}) => void;
  isSaving: boolean;
  discardImport: () => void;
  isDiscarding: boolean;
}

export function useImportValidation(batchId: string): ImportValidation {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exitScreen = useScreenExit();
  const showToast = useToast();
  const corrections = useCellCorrections(batchId);
  const params = {id: batchId};

  const optionsMutation = useApiMutation(importEndpoints.update);
  const saveMutation = useApiMutation(importEndpoints.save, {
    onSuccess({savedCount}) {
      showToast(t('importValidation.saved', {count: savedCount}));
      if (navigation.isFocused()) {
        navigation.popTo('Main', {screen: 'Shipments', params: {filter: {}}});
      }
    },
  });
  // A press on the footer leaves a field focused, so its correction may not have been sent.
  const saveAction = useAction(async (body: {skipInvalid: boolean}) => {
    await corrections.submitAllDrafts();
    saveMutation.mutate({params, body});
  });
  const discardMutation = useApiMutation(importEndpoints.discard, {
    onSuccess: () => exitScreen(),
  });

  return {
    query: useApiQuery(importEndpoints.get, {params}),
    corrections,
    updateOptions: body => optionsMutation.mutate({params, body}),
    isUpdatingOptions: optionsMutation.isPending,
    openColumns: () => navigation.navigate('ImportColumns', {batchId}),
    openRow: row => navigation.navigate('ImportRow', {batchId, row}),
    saveImport: saveAction.mutate,
    isSaving: saveAction.isPending || saveMutation.isPending,
    discardImport: () => discardMutation.mutate({params}),
    isDiscarding: discardMutation.isPending,
  };
}
