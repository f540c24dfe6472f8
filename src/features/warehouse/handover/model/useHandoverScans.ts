import {
  getElement,
  groupBy,
  handoverEndpoints,
  type HandoverScanResult,
  type HandoverSelection,
} from '@tramo/domain';
import {useState} from 'react';
import {createStore, useStore} from 'zustand';
import {
  useScanQueue,
  type ScanQueue,
  type ScanRequest,
} from '@/entities/scan/model/useScanQueue';
import {useServices} from '@/shared/services/AppServices';

interface ScanOutcome {
  barcode: string;
  isRepeat: boolean;
}

export interface HandoverScans {
  /** The shipment of the latest scan comes first. */
  selections: HandoverSelection[];
  boxIds: string[];
  scanQueue: ScanQueue<ScanOutcome>;
  removeShipment: (shipmentId: string) => void;
}

/** Collects the scanned boxes on the phone. Nothing is recorded until the handover is signed. */
export function useHandoverScans(): HandoverScans {
  const {api} = useServices();
  // A store, because a queued scan has to read the results that arrived after it was queued.
  const [store] = useState(() =>
    createStore<{results: HandoverScanResult[]}>(() => ({results: []})),
  );
  const {results} = useStore(store);

  async function sendScan({
    code,
    shipmentId,
  }: ScanRequest): Promise<ScanOutcome> {
    const result = await api.request(handoverEndpoints.findBox, {
      body: {code, shipmentId},
    });
    const earlierResults = store.getState().results;
    const otherResults = earlierResults.filter(
      ({box}) => box.id !== result.box.id,
    );
    store.setState({results: [result, ...otherResults]});
    return {
      barcode: result.box.barcode,
      isRepeat: otherResults.length < earlierResults.length,
    };
  }

  return {
    selections: [...groupBy(results, ({shipment}) => shipment.id).values()].map(
      group => ({
        shipment: getElement(group, 0).shipment,
        boxes: group.map(({box}) => box),
      }),
    ),
    boxIds: results.map(({box}) => box.id),
    scanQueue: useScanQueue({
      storageKey: 'handover',
      sendScan,
      getSoundName: ({isRepeat}) => (isRepeat ? 'repeated' : 'accepted'),
    }),
    removeShipment: shipmentId =>
      store.setState(state => ({
        results: state.results.filter(
          ({shipment}) => shipment.id !== shipmentId,
        ),
      })),
  };
}
