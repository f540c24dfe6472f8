import {
  warehouseEndpoints,
  type Box,
  type ReceivingProgress,
  type ReceivingResult,
} from '@tramo/domain';
import {useScanQueue, type ScanQueue} from '@/entities/scan/model/useScanQueue';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {useLabelPrinter} from './useLabelPrinter';

interface Receiving extends ScanQueue<ReceivingResult> {
  progress: ReceivingProgress | undefined;
  printLabel: (box: Box) => void;
}

export function useReceiving(): Receiving {
  const {api} = useServices();
  const printLabel = useLabelPrinter();
  const {data: progress} = useApiQuery(warehouseEndpoints.getProgress, {});

  const scanQueue = useScanQueue({
    async sendScan(code: string, idempotencyKey: string) {
      const result = await api.request(
        warehouseEndpoints.receiveBox,
        {body: {code}},
        {idempotencyKey},
      );
      if (result.outcome === 'received') {
        printLabel(result.box);
      }
      return result;
    },
    isRepeat: result => result.outcome !== 'received',
  });

  return {...scanQueue, progress, printLabel};
}
