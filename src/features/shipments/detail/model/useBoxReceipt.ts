import {warehouseEndpoints, type Box} from '@tramo/domain';
import {useLabelPrinter} from '@/entities/label/model/useLabelPrinter';
import {useApiMutation} from '@/shared/api/mutationHooks';

/** Receives a box without a scan, and prints its label. */
export function useBoxReceipt(box: Box): {
  receiveBox: () => void;
  isReceiving: boolean;
} {
  const {printLabels} = useLabelPrinter();
  const {mutate, isPending} = useApiMutation(warehouseEndpoints.receiveBox, {
    onSuccess: () => printLabels([box]),
  });
  return {
    receiveBox: () =>
      mutate({
        body: {code: box.barcode, shipmentId: box.shipmentId, confirmed: true},
      }),
    isReceiving: isPending,
  };
}
