import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  countEndpoints,
  type CountDifference,
  type CountDifferenceType,
  type CountScanResult,
  type InventoryCount,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useScanQueue,
  type ScanQueue,
  type ScanRequest,
} from '@/entities/scan/model/useScanQueue';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery, usePagedQuery} from '@/shared/api/queryHooks';
import type {SoundName} from '@/shared/device/system';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';

const SOUND_NAMES: Record<CountScanResult['outcome'], SoundName> = {
  counted: 'accepted',
  already_counted: 'repeated',
  unexpected: 'rejected',
};

interface InventoryCountModel {
  count: InventoryCount | undefined;
  differenceType: CountDifferenceType;
  setDifferenceType: (type: CountDifferenceType) => void;
  differenceQuery: UseInfiniteQueryResult<CountDifference[]>;
  scanQueue: ScanQueue<CountScanResult>;
  finishCount: () => void;
  isFinishing: boolean;
}

/** The server keeps the scans, so a count continues after the screen or the app is closed. */
export function useInventoryCount(): InventoryCountModel {
  const {t} = useTranslation();
  const {api} = useServices();
  const exitScreen = useScreenExit();
  const [differenceType, setDifferenceType] =
    useState<CountDifferenceType>('missing');
  const countQuery = useApiQuery(countEndpoints.get, {});
  const differenceQuery = usePagedQuery(countEndpoints.listDifferences, {
    query: {type: differenceType},
  });
  const finishMutation = useApiMutation(countEndpoints.finish, {
    onSuccess: () => exitScreen(t('inventoryCount.finished')),
  });

  async function sendScan({
    id,
    code,
    shipmentId,
  }: ScanRequest): Promise<CountScanResult> {
    const result = await api.request(
      countEndpoints.countBox,
      {body: {code, shipmentId}},
      {idempotencyKey: id},
    );
    void countQuery.refetch();
    void differenceQuery.refetch();
    return result;
  }

  return {
    count: countQuery.data,
    differenceType,
    setDifferenceType,
    differenceQuery,
    scanQueue: useScanQueue({
      storageKey: 'inventory-count',
      sendScan,
      getSoundName: ({outcome}) => SOUND_NAMES[outcome],
    }),
    finishCount: () => finishMutation.mutate({}),
    isFinishing: finishMutation.isPending,
  };
}
