import {
  findLabelOwner,
  matchScan,
  normalizeCode,
  pickedBoxSchema,
  type Box,
  type ForeignLabel,
  type Route,
  type Stop,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {useScanFeedback} from '@/entities/scan/model/useScanFeedback';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {CollectedBox} from '@/shared/offline/createDraftStorage';
import type {DraftEditor} from './useProofDraft';

/** A scan that does not identify one box, so the driver chooses it among those of `stops`. */
interface UnassignedScan {
  code: string;
  /** True for the tracking code of a shipment with several boxes, which must not be bound to one of them. */
  isSharedCode: boolean;
  stops: Stop[];
}

export interface PickupBoxes {
  /** Why the last scan added no box. */
  scanNotice: string | null;
  unassignedScan: UnassignedScan | null;
  isAssigning: boolean;
  scanCode: (code: string) => void;
  /** A null `box` is one more than the office expected. */
  assignScan: (stop: Stop, box: Box | null) => void;
  cancelAssignment: () => void;
  findCollectedBox: (box: Box) => CollectedBox | undefined;
  addUnlabeledBox: (stop: Stop, box: Box | null) => void;
  removeBox: (collectedBox: CollectedBox) => void;
}

/** Finds the stop other than `stops` whose label `code` is. The server checks the shipments that the phone lacks. */
function findStopOfLabel(
  code: string,
  stops: Stop[],
  routes: Route[],
): ForeignLabel['stop'] {
  const pickups = stops.map(stop => stop.shipment);
  for (const route of routes) {
    const stop = route.stops
      // A delivery whose proof is still queued is finished, although its shipment does not say so yet.
      .filter(
        ({state, shipment}) => state !== 'done' || shipment.type === 'pickup',
      )
      .find(({shipment}) => findLabelOwner(code, pickups, [shipment]));
    if (stop) {
      return {seq: stop.seq, routeNumber: route.number};
    }
  }
  return null;
}

export function usePickupBoxes(
  stops: Stop[],
  {getDraft, updateDraft}: DraftEditor,
): PickupBoxes {
  const {t} = useTranslation();
  const routes = useAssignedRoutes().data ?? [];
  const playFeedback = useScanFeedback();
  const assignmentSheet = useDisclosure();
  const [scanNotice, setScanNotice] = useState<PickupBoxes['scanNotice']>(null);
  const [unassignedScan, setUnassignedScan] = useState<UnassignedScan | null>(
    null,
  );

  function addBox(stop: Stop, box: Box | null, code: string | null): void {
    const collectedBox = {
      stopId: stop.id,
      boxId: box?.id ?? null,
      code,
      collectedAt: new Date().toISOString(),
    };
    setScanNotice(null);
    updateDraft({collectedBoxes: [...getDraft().collectedBoxes, collectedBox]});
  }

  function findCollectedBox({id}: Box): CollectedBox | undefined {
    return getDraft().collectedBoxes.find(({boxId}) => boxId === id);
  }

  function isCodeCollected(scannedCode: string): boolean {
    return getDraft().collectedBoxes.some(
      ({code}) => code && normalizeCode(code) === normalizeCode(scannedCode),
    );
  }

  function scanCode(code: string): void {
    const match = matchScan(
      code,
      stops.map(({shipment}) => shipment),
    );
    const stop = stops.find(({shipment}) => shipment === match?.shipment);
    const box = match?.box;
    const otherStop = findStopOfLabel(code, stops, routes);

    if (!pickedBoxSchema.safeParse({boxId: null, code}).success) {
      setScanNotice(t('pickupStop.notice.invalid'));
      playFeedback('rejected');
    } else if (box ? findCollectedBox(box) : isCodeCollected(code)) {
      setScanNotice(t('pickupStop.notice.repeated'));
      playFeedback('repeated');
    } else if (stop && box) {
      addBox(stop, box, box.barcode);
      playFeedback('accepted');
    } else if (otherStop) {
      setScanNotice(t('errors.label_of_other_stop', {code, ...otherStop}));
      playFeedback('rejected');
    } else {
      setUnassignedScan({
        code,
        isSharedCode: stop !== undefined,
        stops: stop ? [stop] : stops,
      });
      assignmentSheet.open();
      playFeedback('rejected');
    }
  }

  return {
    scanNotice,
    unassignedScan,
    isAssigning: assignmentSheet.isOpen,
    scanCode,
    assignScan(stop, box) {
      // The rows stay pressable during the sheet's closing animation.
      if (unassignedScan && assignmentSheet.isOpen) {
        const {code, isSharedCode} = unassignedScan;
        addBox(stop, box, isSharedCode ? null : code);
        assignmentSheet.close();
      }
    },
    cancelAssignment: assignmentSheet.close,
    findCollectedBox,
    addUnlabeledBox: (stop, box) => addBox(stop, box, null),
    removeBox: collectedBox =>
      updateDraft({
        collectedBoxes: getDraft().collectedBoxes.filter(
          other => other !== collectedBox,
        ),
      }),
  };
}
