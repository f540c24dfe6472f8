import type {UseQueryResult} from '@tanstack/react-query';
import {
  importEndpoints,
  listMissingFields,
  type ColumnField,
  type ColumnMapping,
  type ImportBatch,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse, useApiQuery} from '@/shared/api/queryHooks';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';
import {assignColumn} from './assignColumn';

interface ColumnMappingEditor {
  query: UseQueryResult<ImportBatch>;
  columnMapping: ColumnMapping;
  missingFields: ColumnField[];
  assignField: (columnIndex: number, field: ColumnField | null) => void;
  isDirty: boolean;
  applyMapping: () => void;
  isApplying: boolean;
}

export function useColumnMapping(batchId: string): ColumnMappingEditor {
  const exitScreen = useScreenExit();
  const {queryClient} = useServices();
  const params = {id: batchId};
  const query = useApiQuery(importEndpoints.get, {params});
  const [draftMapping, setDraftMapping] = useState<ColumnMapping | null>(null);
  const columnMapping = draftMapping ?? query.data?.columnMapping ?? [];

  const mutation = useApiMutation(importEndpoints.setColumnMapping, {
    onSuccess(batch) {
      cacheResponse(queryClient, importEndpoints.get, {params}, batch);
      exitScreen();
    },
  });

  return {
    query,
    columnMapping,
    missingFields: listMissingFields(columnMapping),
    assignField: (columnIndex, field) =>
      setDraftMapping(assignColumn(columnMapping, columnIndex, field)),
    isDirty: draftMapping !== null,
    applyMapping: () => mutation.mutate({params, body: {columnMapping}}),
    isApplying: mutation.isPending,
  };
}
