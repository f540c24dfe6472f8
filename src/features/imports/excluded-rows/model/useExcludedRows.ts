import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {importEndpoints, type ImportRow} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {usePagedQuery} from '@/shared/api/queryHooks';
import {useToast} from '@/shared/services/storeHooks';

interface ExcludedRows {
  query: UseInfiniteQueryResult<ImportRow[]>;
  includeRow: (row: number) => void;
  isIncluding: (row: number) => boolean;
}

export function useExcludedRows(batchId: string): ExcludedRows {
  const {t} = useTranslation();
  const showToast = useToast();
  const mutation = useApiMutation(importEndpoints.updateRow, {
    onSuccess: () => showToast(t('importExclusions.included')),
  });
  return {
    query: usePagedQuery(importEndpoints.listRows, {
      params: {id: batchId},
      query: {status: 'excluded'},
    }),
    includeRow: row =>
      mutation.mutate({params: {id: batchId, row}, body: {excluded: false}}),
    isIncluding: row =>
      mutation.isPending && mutation.variables.params.row === row,
  };
}
