import type {UseQueryResult} from '@tanstack/react-query';
import {
  countUnloadedBoxes,
  warehouseEndpoints,
  type LoadAudit,
  type LoadScanResult,
} from '@tramo/domain';
import {
  useScanQueue,
  type ScanQueue,
  type ScanRequest,
} from '@/entities/scan/model/useScanQueue';
import {getQueryKey, useApiQuery} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';

interface LoadAuditModel {
  query: UseQueryResult<LoadAudit>;
  scanQueue: ScanQueue<LoadScanResult>;
  /** The selected scan's result, while its stop is on the route. */
  currentResult: LoadScanResult | undefined;
}

function applyScanResult(
  audit: LoadAudit,
  {box, loadedBoxCount, totalBoxCount}: LoadScanResult,
): LoadAudit {
  return {
    ...audit,
    loadedBoxCount,
    totalBoxCount,
    missingBoxes: audit.missingBoxes.filter(({id}) => id !== box.id),
  };
}

export function useLoadAudit(routeId: string): LoadAuditModel {
  const {api, queryClient} = useServices();
  const params = {id: routeId};
  const queryKey = getQueryKey(warehouseEndpoints.getLoadAudit, {params});
  const query = useApiQuery(warehouseEndpoints.getLoadAudit, {params});

  /** Updates the audit from the scan's own response, and refetches only when another phone has changed it too. */
  async function updateAudit(result: LoadScanResult): Promise<void> {
    await queryClient.cancelQueries({queryKey});
    const audit = queryClient.setQueryData<LoadAudit>(
      queryKey,
      cachedAudit => cachedAudit && applyScanResult(cachedAudit, result),
    );
    if (!audit || audit.missingBoxes.length !== countUnloadedBoxes(audit)) {
      void queryClient.invalidateQueries({queryKey});
    }
  }

  async function sendScan({
    id,
    code,
    shipmentId,
  }: ScanRequest): Promise<LoadScanResult> {
    const result = await api.request(
      warehouseEndpoints.loadBox,
      {params, body: {code, shipmentId}},
      {idempotencyKey: id},
    );
    await updateAudit(result);
    return result;
  }

  const scanQueue = useScanQueue({
    storageKey: `load-audit:${routeId}`,
    sendScan,
    getSoundName: ({outcome}) =>
      outcome === 'loaded' ? 'accepted' : 'repeated',
  });

  const result = scanQueue.selectedScan?.result;
  const isObsolete = query.data?.boxesToUnload.some(
    box => box.id === result?.box.id,
  );

  return {query, scanQueue, currentResult: isObsolete ? undefined : result};
}
