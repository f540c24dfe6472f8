import {useState} from 'react';
import type {SoundName} from '@/shared/device/system';
import {createSerialQueue} from '@/shared/lib/createSerialQueue';
import {useServices} from '@/shared/services/AppServices';
import {usePreference} from '@/shared/services/storeHooks';

const MAX_RECENT_SCAN_COUNT = 20;

export interface Scan<Result> {
  id: string;
  code: string;
  scannedAt: string;
  /** Absent when the scan failed with `error`. */
  result?: Result;
  error?: unknown;
}

interface ScanQueueOptions<Result> {
  /** `scanId` serves as the request's idempotency key. */
  sendScan: (code: string, scanId: string) => Promise<Result>;
  isRepeat: (result: Result) => boolean;
}

export interface ScanQueue<Result> {
  /** Finished scans, newest first. */
  scans: Scan<Result>[];
  submitCode: (code: string) => void;
}

/** Sends scans in order without blocking the next one, and plays each outcome's sound. */
export function useScanQueue<Result>({
  sendScan,
  isRepeat,
}: ScanQueueOptions<Result>): ScanQueue<Result> {
  const {device, queryClient} = useServices();
  const [isSoundOn] = usePreference('isSoundOn');
  const [enqueueTask] = useState(createSerialQueue);
  const [scans, setScans] = useState<Scan<Result>[]>([]);

  function finishScan(scan: Scan<Result>, soundName: SoundName): void {
    setScans(previousScans =>
      [scan, ...previousScans].slice(0, MAX_RECENT_SCAN_COUNT),
    );
    device.sound.playVibration(soundName);
    if (isSoundOn) {
      device.sound.playSound(soundName);
    }
    void queryClient.invalidateQueries();
  }

  function submitCode(code: string): void {
    const scan = {
      id: device.generateId(),
      code,
      scannedAt: new Date().toISOString(),
    };
    enqueueTask(() => sendScan(code, scan.id)).then(
      result =>
        finishScan(
          {...scan, result},
          isRepeat(result) ? 'repeated' : 'accepted',
        ),
      (error: unknown) => finishScan({...scan, error}, 'rejected'),
    );
  }

  return {scans, submitCode};
}
