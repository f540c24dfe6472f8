import type {UseQueryResult} from '@tanstack/react-query';
import {
  importEndpoints,
  type ColumnMapping,
  type ImportBatch,
  type ImportChanges,
} from '@tramo/domain';
import pLimit from 'p-limit';
import {useState} from 'react';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse, useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

export interface ColumnCheck {
  query: UseQueryResult<ImportBatch>;
  updateImport: (changes: ImportChanges) => void;
  /** The changes that the server is applying. */
  pendingChanges?: ImportChanges;
  updateMapping: (columnMapping: ColumnMapping) => void;
  isUpdating: boolean;
  confirmMapping: (columnMapping: ColumnMapping) => void;
  isConfirming: boolean;
  openColumnList: () => void;
}

/** Sends each choice at once, so that the sample shipment always shows what Save would create. */
export function useColumnCheck(batchId: string): ColumnCheck {
  const navigation = useAppNavigation();
  const {api, queryClient} = useServices();
  const [enqueueRequest] = useState(() => pLimit(1));
  const params = {id: batchId};

  function cacheBatch(batch: ImportBatch): void {
    cacheResponse(queryClient, importEndpoints.get, {params}, batch);
  }

  // The server refuses the second of two readings that overlap.
  async function sendQueuedRequest(
    sendRequest: () => Promise<ImportBatch>,
  ): Promise<void> {
    cacheBatch(await enqueueRequest(sendRequest));
    void queryClient.invalidateQueries();
  }

  const update = useAction((body: ImportChanges) =>
    sendQueuedRequest(() =>
      api.request(importEndpoints.update, {params, body}),
    ),
  );
  const mappingUpdate = useAction((columnMapping: ColumnMapping) =>
    sendQueuedRequest(() =>
      api.request(importEndpoints.setColumnMapping, {
        params,
        body: {columnMapping},
      }),
    ),
  );
  const confirmation = useApiMutation(importEndpoints.setColumnMapping, {
    onSuccess(batch) {
      cacheBatch(batch);
      if (navigation.isFocused()) {
        // When the upload opened on this screen, popTo replaces it with the review.
        navigation.popTo('ImportValidation', {batchId});
      }
    },
  });

  return {
    query: useApiQuery(importEndpoints.get, {params}),
    updateImport: update.mutate,
    pendingChanges: update.isPending ? update.variables : undefined,
    updateMapping: mappingUpdate.mutate,
    isUpdating: update.isPending || mappingUpdate.isPending,
    confirmMapping: columnMapping =>
      confirmation.mutate({params, body: {columnMapping}}),
    isConfirming: confirmation.isPending,
    openColumnList: () => navigation.navigate('ImportColumnList', {batchId}),
  };
}
