import type {UseQueryResult} from '@tanstack/react-query';
import {
  acceptsSeveralColumns,
  importEndpoints,
  listMissingFields,
  type ColumnField,
  type ColumnMapping,
  type ImportBatch,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse, useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

interface ColumnMappingEditor {
  query: UseQueryResult<ImportBatch>;
  columnMapping: ColumnMapping;
  missingFields: ColumnField[];
  /** Takes `field` from the column that had it, unless it accepts several columns. */
  assignField: (columnIndex: number, field: ColumnField | null) => void;
  isDirty: boolean;
  applyMapping: () => void;
  isApplying: boolean;
}

export function useColumnMapping(batchId: string): ColumnMappingEditor {
  const navigation = useAppNavigation();
  const {queryClient} = useServices();
  const params = {id: batchId};
  const query = useApiQuery(importEndpoints.get, {params});
  const [draftMapping, setDraftMapping] = useState<ColumnMapping | null>(null);
  const columnMapping = draftMapping ?? query.data?.columnMapping ?? [];

  const mutation = useApiMutation(importEndpoints.setColumnMapping, {
    onSuccess(batch) {
      cacheResponse(queryClient, importEndpoints.get, {params}, batch);
      if (navigation.isFocused()) {
        // When the upload opened on this screen, popTo replaces it with the review.
        navigation.popTo('ImportValidation', {batchId});
      }
    },
  });

  function assignField(columnIndex: number, field: ColumnField | null): void {
    const nextMapping = columnMapping.map(mappedField =>
      mappedField === field && !acceptsSeveralColumns(field)
        ? null
        : mappedField,
    );
    nextMapping[columnIndex] = field;
    setDraftMapping(nextMapping);
  }

  return {
    query,
    columnMapping,
    missingFields: listMissingFields(columnMapping),
    assignField,
    isDirty: draftMapping !== null,
    applyMapping: () => mutation.mutate({params, body: {columnMapping}}),
    isApplying: mutation.isPending,
  };
}
