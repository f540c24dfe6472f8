import type {UseQueryResult} from '@tanstack/react-query';
import {
  matchScan,
  warehouseEndpoints,
  type Box,
  type ReceivingProgress,
  type ReceivingResult,
} from '@tramo/domain';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useScanQueue,
  type Scan,
  type ScanQueue,
  type ScanRequest,
} from '@/entities/scan/model/useScanQueue';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {SoundName} from '@/shared/device/system';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';
import {
  useReceivingPrinter,
  type ReceivingPrinter,
} from './useReceivingPrinter';

const OUTCOME_SOUNDS: Record<ReceivingResult['outcome'], SoundName> = {
  received: 'accepted',
  already_received: 'repeated',
  // The box is not received, so the user must look at the screen.
  confirmation_required: 'rejected',
  set_aside: 'rejected',
};

export interface Receiving {
  scanQueue: ScanQueue<ReceivingResult>;
  printer: ReceivingPrinter;
  progressQuery: UseQueryResult<ReceivingProgress>;
  isUndoing: boolean;
  confirmReceipt: (box: Box) => void;
  undoReceipt: (box: Box) => void;
}

/** Refetches the progress once after each burst of receipts. */
function useProgressQuery(
  recentScans: Scan<ReceivingResult>[],
): UseQueryResult<ReceivingProgress> {
  const query = useApiQuery(warehouseEndpoints.getProgress, {});
  const lastReceipt = useDebouncedValue(
    recentScans.find(scan => scan.result?.outcome === 'received'),
  );
  const {refetch} = query;
  useEffect(() => {
    if (lastReceipt) {
      void refetch();
    }
  }, [lastReceipt, refetch]);
  return query;
}

/** `createdPackage` is the result that the form of an unmanifested package returned with. */
export function useReceiving(
  createdPackage: ReceivingResult | undefined,
): Receiving {
  const {t} = useTranslation();
  const {api} = useServices();
  const showToast = useToast();
  const printer = useReceivingPrinter();

  async function sendScan({
    id,
    code,
    confirmed,
    shipmentId,
  }: ScanRequest): Promise<ReceivingResult> {
    const result = await api.request(
      warehouseEndpoints.receiveBox,
      {body: {code, confirmed, shipmentId}},
      {idempotencyKey: id},
    );
    if (result.outcome === 'received') {
      printer.applyLabelMode(result.box);
    }
    return result;
  }

  const scanQueue = useScanQueue({
    storageKey: 'receiving',
    sendScan,
    getSoundName: ({outcome}) => OUTCOME_SOUNDS[outcome],
  });

  const progressQuery = useProgressQuery(scanQueue.recentScans);

  const showCreatedPackage = useEffectEvent((result: ReceivingResult) => {
    scanQueue.removeScans(
      scan => !scan.result && matchScan(scan.code, [result.shipment]) !== null,
    );
    scanQueue.addResult(result.box.barcode, result);
    printer.applyLabelMode(result.box);
  });
  useEffect(() => {
    if (createdPackage) {
      showCreatedPackage(createdPackage);
    }
  }, [createdPackage]);

  function removeScansOfBox({id}: Box): void {
    scanQueue.removeScans(scan => scan.result?.box.id === id);
  }

  const undoMutation = useApiMutation(warehouseEndpoints.undoReceipt, {
    onSuccess(box) {
      removeScansOfBox(box);
      printer.discardLabel(box);
      showToast(t('receiving.undone', {barcode: box.barcode}));
    },
  });

  return {
    scanQueue,
    printer,
    progressQuery,
    isUndoing: undoMutation.isPending,
    confirmReceipt(box) {
      removeScansOfBox(box);
      scanQueue.submitCode(box.barcode, {
        confirmed: true,
        shipmentId: box.shipmentId,
      });
    },
    undoReceipt: ({id}) => undoMutation.mutate({params: {id}}),
  };
}
