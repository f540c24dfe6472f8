import type {Route, Stop} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findScannedStop} from '@/entities/assigned-route/model/findScannedStop';
import {getVisitState} from '@/entities/assigned-route/model/visits';
import {useScanFeedback} from '@/entities/scan/model/useScanFeedback';

interface StopScan {
  /** Why the last scan opened no stop. */
  scanNotice: string | null;
  scanCode: (code: string) => void;
}

export function useStopScan(
  routes: Route[],
  openStop: (stop: Stop) => void,
): StopScan {
  const {t} = useTranslation();
  const playFeedback = useScanFeedback();
  const [scanNotice, setScanNotice] = useState<string | null>(null);

  function scanCode(code: string): void {
    const stop = findScannedStop(code, routes)?.stop;
    if (stop && getVisitState(stop) !== 'at_depot') {
      setScanNotice(null);
      playFeedback('accepted');
      openStop(stop);
    } else {
      setScanNotice(
        stop
          ? t('doorScan.notDeparted', {code, seq: stop.seq})
          : t('doorScan.unknown', {code}),
      );
      playFeedback('rejected');
    }
  }

  return {scanNotice, scanCode};
}
