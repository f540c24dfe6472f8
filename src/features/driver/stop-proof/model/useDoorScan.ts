import {matchScan, type Box, type Stop} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findScannedStop} from '@/entities/assigned-route/model/findScannedStop';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {useScanFeedback} from '@/entities/scan/model/useScanFeedback';
import {getBoxStatus} from './draftFields';
import type {StopProof} from './useStopProof';

interface ScanNotice {
  outcome: 'rejected' | 'repeated';
  text: string;
}

interface DoorScan {
  isScanning: boolean;
  toggleScanning: () => void;
  /** Why the last scan checked no box. */
  scanNotice: ScanNotice | null;
  scanCode: (code: string) => void;
}

export function useDoorScan({
  visit,
  draft,
  getDraft,
  camera,
  building,
  boxes,
}: StopProof): DoorScan {
  const {t} = useTranslation();
  const routes = useAssignedRoutes().data ?? [];
  const playFeedback = useScanFeedback();
  const [scanNotice, setScanNotice] = useState<ScanNotice | null>(null);
  const [isRequested, setIsRequested] = useState<boolean>();
  const hasAwaitedScan = visit.stops.some(stop =>
    stop.shipment.boxes.some(
      box => getBoxStatus(draft, stop, box) === 'awaiting_scan',
    ),
  );
  // A photo needs the scan field's camera. The field then stays closed, because it would take the focus and scroll the form.
  if (camera.isCapturing && isRequested) {
    setIsRequested(undefined);
  }
  const isScanning = !camera.isCapturing && (isRequested ?? hasAwaitedScan);

  function describeWrongBox(code: string): string {
    const scanned = findScannedStop(code, routes);
    if (!scanned) {
      return t('doorScan.unknown', {code});
    }
    const {stop, route} = scanned;
    return route.id === visit.firstStop.routeId
      ? t('doorScan.wrongStop', {code, seq: stop.seq})
      : t('doorScan.wrongRoute', {
          code,
          seq: stop.seq,
          routeNumber: route.number,
        });
  }

  function recordBoxScan(stop: Stop, box: Box): ScanNotice | null {
    if (!visit.stops.includes(stop)) {
      building.addStops([stop]);
    } else if (getBoxStatus(getDraft(), stop, box) === 'scanned') {
      return {outcome: 'repeated', text: t('doorScan.repeated')};
    }
    boxes.markScanned(box);
    return null;
  }

  function applyScan(code: string): ScanNotice | null {
    // A neighbor's box is a wrong one, until the driver opens the list of the building.
    const stops = [
      ...new Set([
        ...visit.stops,
        ...(building.isListOpen ? building.offeredStops : []),
      ]),
    ];
    const match = matchScan(
      code,
      stops.map(stop => stop.shipment),
    );
    const stop = stops.find(({shipment}) => shipment === match?.shipment);
    if (!match || !stop) {
      return {outcome: 'rejected', text: describeWrongBox(code)};
    }
    return match.box
      ? recordBoxScan(stop, match.box)
      : {outcome: 'rejected', text: t('doorScan.sharedCode', {code})};
  }

  return {
    isScanning,
    toggleScanning() {
      setIsRequested(!isScanning);
      setScanNotice(null);
    },
    scanNotice,
    scanCode(code) {
      const notice = applyScan(code);
      setScanNotice(notice);
      playFeedback(notice?.outcome ?? 'accepted');
    },
  };
}
