import {
  warehouseEndpoints,
  type LoadCorrection,
  type LoadScanResult,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import type {ScanQueue} from '@/entities/scan/model/useScanQueue';
import {ApiError} from '@/shared/api/ApiError';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export interface OfferedCorrection {
  type: LoadCorrection;
  barcode: string;
  isSaving: boolean;
  applyCorrection: () => void;
  dismissCorrection: () => void;
}

/** Returns the correction that the server offered when it refused the selected scan, or null. */
export function useLoadCorrection(
  routeId: string,
  {selectedScan, selectScan, addResult, submitCode}: ScanQueue<LoadScanResult>,
): OfferedCorrection | null {
  const {t} = useTranslation();
  const showToast = useToast();
  const unloadMutation = useApiMutation(warehouseEndpoints.unloadBox, {
    onSuccess() {
      selectScan(null);
      showToast(t('loadAudit.unloaded'));
    },
  });
  const putBackMutation = useApiMutation(warehouseEndpoints.putStopBack, {
    onSuccess: result => addResult(result.box.barcode, result),
  });

  const error = selectedScan?.error;
  if (!(error instanceof ApiError) || !error.details.correction) {
    return null;
  }
  const type = error.details.correction as LoadCorrection;
  const barcode = String(error.details.barcode);
  const shipmentId = selectedScan?.shipmentId;
  const request = {params: {id: routeId}, body: {code: barcode, shipmentId}};
  const actions: Record<LoadCorrection, () => void> = {
    unload: () => unloadMutation.mutate(request),
    put_back: () => putBackMutation.mutate(request),
    confirm: () => submitCode(barcode, {shipmentId}),
  };
  return {
    type,
    barcode,
    isSaving: unloadMutation.isPending || putBackMutation.isPending,
    applyCorrection: actions[type],
    dismissCorrection: () => selectScan(null),
  };
}
